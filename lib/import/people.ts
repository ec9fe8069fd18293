import type { Orm } from '@/lib/database/database';
import { type User, users } from '@/lib/database/tables/organisations';

import { type OptionalText, pickRecord, TextIndex } from './lookup';
import { preferCandidates } from './matcher';
import type { ImportPlanner } from './planner';

export interface PeopleDirectory {
  /** Joins the names of `userIds` as `resolveIds` reads them. */
  formatNames(userIds: readonly OptionalText[]): string;
  /**
   * Returns the users that a cell lists by name or email address, or null to leave the field
   * alone. An unknown person is a note rather than an error, because history outlasts staff.
   */
  resolveIds(
    planner: ImportPlanner,
    columnKey: string,
    text: OptionalText,
    currentIds: readonly string[],
  ): string[] | null;
}

export async function loadPeopleDirectory(orm: Orm): Promise<PeopleDirectory> {
  const allUsers = await orm.select().from(users);
  const namesById = new Map(allUsers.map((user) => [user.id, user.displayName]));
  const index = new TextIndex<User>(allUsers, (user) => user.displayName);
  for (const user of allUsers) index.add(user.email, user);

  function formatNames(userIds: readonly OptionalText[]): string {
    return userIds.flatMap((id) => namesById.get(id ?? '') ?? []).join('; ');
  }

  /** A comma separates people, except within a name such as "Okafor, Sam". */
  function splitNames(text: string): string[] {
    return text
      .split(';')
      .flatMap((part) => (index.find(part).length > 0 ? part : part.split(',')))
      .flatMap((name) => name.trim() || []);
  }

  return {
    formatNames,

    resolveIds(planner, columnKey, text, currentIds) {
      if (!text || text === formatNames(currentIds)) return null;
      const names = splitNames(text);
      const ids = names.flatMap((name) => {
        const namesakes = preferCandidates(index.find(name), ({ id }) => currentIds.includes(id));
        const user = pickRecord(
          preferCandidates(namesakes, ({ isActive }) => isActive),
          columnKey,
        );
        if (!user) planner.addNote('formats.notes.unknownPeople', name);
        return user?.id ?? [];
      });
      const uniqueIds = [...new Set(ids)];
      const isSameTeam =
        uniqueIds.length === currentIds.length && uniqueIds.every((id) => currentIds.includes(id));
      return isSameTeam || ids.length === 0 ? null : uniqueIds;
    },
  };
}
