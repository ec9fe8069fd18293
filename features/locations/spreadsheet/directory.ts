/** Finds the locations that a file names, by name or by path, and plans the missing ones. */
import type { Orm } from '@/lib/database/database';
import { type Location, locations } from '@/lib/database/tables/locations';
import { checkLineLength } from '@/lib/import/errors';
import { type OptionalText, pickRecord, TextIndex } from '@/lib/import/lookup';
import type { ImportPlanner } from '@/lib/import/planner';

import { formatLocationPath } from '../queries';

const NEW_LOCATION = { rev: 0, updatedAt: '', epoch: 0, parentId: null, lat: null, lng: null };

export function splitPath(text: string): string[] {
  return text.split(text.includes('›') ? '›' : '>').flatMap((name) => name.trim() || []);
}

/** Returns "SOC" for "Security Operations Center (SOC)". */
export function findAbbreviation(name: string): string | undefined {
  return /\((\p{Lu}{2,})\)$/u.exec(name)?.[1];
}

export class LocationDirectory {
  readonly byId: Map<string, Location>;
  readonly byName = new TextIndex<Location>();
  private readonly byPath = new TextIndex<Location>();
  private readonly byAbbreviation = new TextIndex<Location>();

  private constructor(records: Location[]) {
    this.byId = new Map(records.map((location) => [location.id, location]));
    records.forEach((location) => this.indexLocation(location));
  }

  static async load(orm: Orm): Promise<LocationDirectory> {
    return new LocationDirectory(await orm.select().from(locations));
  }

  private indexLocation(location: Location): void {
    this.byName.add(location.name, location);
    this.byPath.add(this.formatPath(location.id), location);
    this.byAbbreviation.add(findAbbreviation(location.name), location);
  }

  add(values: Pick<Location, 'id' | 'name'> & Partial<Location>): Location {
    const location = { ...NEW_LOCATION, ...values };
    this.byId.set(location.id, location);
    this.indexLocation(location);
    return location;
  }

  /** Returns '' for no location. */
  formatPath(id: OptionalText): string {
    const path: Location[] = [];
    let location = this.byId.get(id ?? '');
    // An unsent move can form a cycle with a colleague's, until the server rejects it.
    while (location && !path.includes(location)) {
      path.unshift(location);
      location = this.byId.get(location.parentId ?? '');
    }
    return formatLocationPath(path);
  }

  /** A site's name is its full path, so it wins over a namesake inside another location. */
  private findExact(text: OptionalText): readonly Location[] {
    const pathMatches = this.byPath.find(text);
    return pathMatches.length > 0 ? pathMatches : this.byName.find(text);
  }

  /** Follows a path as far as it exists. */
  private followPath(text: string): { matches: readonly Location[]; missingNames: string[] } {
    const exactMatches = this.findExact(text);
    const wholeMatches = exactMatches.length > 0 ? exactMatches : this.byAbbreviation.find(text);
    if (wholeMatches.length > 0) return { matches: wholeMatches, missingNames: [] };

    const names = splitPath(text);
    let matches: readonly Location[] = [];
    for (const [index, name] of names.entries()) {
      const parentIds = matches.map(({ id }) => id);
      const children =
        index === 0
          ? this.findExact(name)
          : this.byName.find(name).filter(({ parentId }) => parentIds.includes(parentId ?? ''));
      if (children.length === 0) return { matches, missingNames: names.slice(index) };
      matches = children;
    }
    return { matches, missingNames: [] };
  }

  /** Lists the ids of the locations that `text` can stand for. */
  findIds(text: OptionalText): string[] {
    if (!text) return [];
    const { matches, missingNames } = this.followPath(text);
    return missingNames.length > 0 ? [] : matches.map(({ id }) => id);
  }

  /** Returns the id of the location that `text` names, or null for an empty cell. */
  resolveId(
    planner: ImportPlanner,
    columnKey: string,
    text: OptionalText,
    currentId?: OptionalText,
  ): string | null {
    if (!text) return null;
    const { matches, missingNames } = this.followPath(text);
    let location = pickRecord(matches, columnKey, currentId);
    if (location && matches === this.byAbbreviation.find(text)) {
      planner.addNote('formats.notes.abbreviations', `${text} = ${location.name}`);
    }
    for (const name of missingNames) {
      checkLineLength(name, `${name.slice(0, 20)}…`);
      const values = { name, parentId: location?.id ?? null };
      location = this.add({ id: planner.addRelated('locations', values), ...values });
    }
    return location?.id ?? null;
  }
}
