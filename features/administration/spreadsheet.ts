import { LocationDirectory } from '@/features/locations';
import type { ExportTable, FormatContext } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS } from '@/lib/database/queries';
import { defineExportChoiceColumn, defineExportColumn, translateNames } from '@/lib/import/columns';

import { listUsers } from './queries';
import { ACCESS_LEVELS, getAccessLevel } from './rules';

export async function exportUsers(
  orm: Orm,
  { language }: FormatContext,
  searchText: string,
): Promise<ExportTable> {
  const locations = await LocationDirectory.load(orm);
  const users = await listUsers(orm, searchText, ALL_ROWS);
  const [allLocations] = translateNames('administration.allLocations')[language];
  return {
    columns: [
      defineExportColumn('displayName', 'text', 'administration.displayName'),
      defineExportColumn('email', 'text', 'administration.email'),
      defineExportChoiceColumn('level', 'administration.role', 'roles', ACCESS_LEVELS),
      defineExportColumn('isActive', 'boolean', 'administration.isActive'),
      defineExportColumn('locations', 'text', 'administration.locations'),
      defineExportColumn('weeklyHours', 'number', 'administration.weeklyHours'),
      defineExportColumn('invitedAt', 'dateTime', 'administration.invitedAt'),
    ],
    rows: users.map((user) => {
      const { locationIds, ...values } = user;
      const paths = locationIds?.map((id) => locations.formatPath(id)).filter(Boolean);
      const scope = user.role === 'manager' || !paths ? allLocations : paths.join('; ');
      return { values: { ...values, level: getAccessLevel(user), locations: scope } };
    }),
  };
}
