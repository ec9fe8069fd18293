import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { ListGroup, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { useLocalQuery } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { countUsers } from './queries';
import { ALL_MODULES } from './rules';
import { formatTimeZone } from './time-zones';

export function AdministrationOverview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organisation } = useViewer();
  const { data: counts } = useLocalQuery(['userCounts'], countUsers);

  const peopleSummary =
    counts &&
    joinParts(
      t('administration.joinedCount', { count: counts.joined }),
      counts.invited > 0 && t('administration.invitedCount', { count: counts.invited }),
    );
  const moduleSummary = t('administration.enabledCount', {
    enabled: organisation.enabledModules.length,
    total: ALL_MODULES.length,
  });
  return (
    <>
      <Text variant="heading" role="heading">
        {organisation.name}
      </Text>
      <ConflictNotes docId={organisation.id} />
      <FigureGrid>
        <FigureTile
          label={t('administration.people')}
          value={counts ? String(counts.joined + counts.invited) : ''}
          note={peopleSummary}
          tone="purple"
          onPress={() => navigation.navigate('Users')}
        />
        <FigureTile
          label={t('administration.modules')}
          value={String(organisation.enabledModules.length)}
          note={moduleSummary}
          tone="green"
          onPress={() => navigation.navigate('Modules')}
        />
      </FigureGrid>
      <Section
        title={t('administration.organisation')}
        action={{
          label: t('common.edit'),
          icon: 'edit',
          onPress: () => navigation.navigate('OrganisationForm'),
        }}
      >
        <ListGroup>
          <ValueRow label={t('session.organisationCode')} value={organisation.code} isCode />
          <ValueRow
            label={t('administration.timeZone')}
            value={formatTimeZone(organisation.timeZone)}
          />
          <ValueRow label={t('administration.currency')} value={organisation.currency} isCode />
        </ListGroup>
      </Section>
    </>
  );
}
