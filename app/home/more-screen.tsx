import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountDot } from '@/components/count-dot';
import { ListGroup, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { AccountCard, SwitchUserRow } from '@/features/session';

import { useShortcuts } from './use-shortcuts';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = useShortcuts();

  return (
    <Screen title={t('tabs.More')}>
      <AccountCard />
      {shortcuts.length > 0 && (
        <ListGroup>
          {shortcuts.map(({ label, icon, onPress, count }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              trailing={count ? <CountDot count={count} /> : undefined}
              onPress={onPress}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow title={t('sync.title')} icon="sync" onPress={() => navigation.navigate('Sync')} />
        <ListRow
          title={t('settings.title')}
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <SwitchUserRow />
      </ListGroup>
    </Screen>
  );
}
