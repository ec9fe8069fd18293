import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountDot } from '@/components/count-dot';
import { ListGroup, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { SideBySide } from '@/components/side-by-side';
import type { ShortcutGroup } from '@/data/modules';
import { AccountCard, SwitchUserRow } from '@/features/session';

import { useShortcuts } from './use-shortcuts';

function ShortcutSection({ group }: { group: ShortcutGroup }): ReactNode {
  const { t } = useTranslation();
  const shortcuts = useShortcuts().filter((shortcut) => shortcut.group === group);

  if (shortcuts.length === 0) return null;
  return (
    <Section title={t(`shortcuts.groups.${group}`)}>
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
    </Section>
  );
}

function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('shortcuts.groups.device')}>
      <ListGroup>
        <ListRow title={t('sync.title')} icon="sync" onPress={() => navigation.navigate('Sync')} />
        <ListRow
          title={t('settings.title')}
          icon="settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <SwitchUserRow />
      </ListGroup>
    </Section>
  );
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.More')} isFullWidth>
      <AccountCard />
      <SideBySide
        main={
          <>
            <ShortcutSection group="site" />
            <ShortcutSection group="methods" />
          </>
        }
        side={
          <>
            <ShortcutSection group="team" />
            <ShortcutSection group="management" />
            <DeviceSection />
          </>
        }
      />
    </Screen>
  );
}
