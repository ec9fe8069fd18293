import { useTranslation } from 'react-i18next';

import { users } from '@/lib/database/tables/organisations';

import { useLocalQuery } from './use-local-query';

/** Returns a function that gives a user's display name. A null id stands for the server. */
export function useUserNames(): (userId: string | null) => string {
  const { t } = useTranslation();
  const { data: names } = useLocalQuery(['userNames'], async (orm) => {
    const rows = await orm.select({ id: users.id, name: users.displayName }).from(users);
    return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
  });
  return (userId) => (userId === null ? t('common.appName') : (names?.[userId] ?? ''));
}
