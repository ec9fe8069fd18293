import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { ShowMoreButton } from '@/components/show-more-button';
import { QueryView } from '@/components/states';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';

import { matchEquipmentFilters, NO_FILTERS } from './filters';
import { listEquipment } from './queries';

/** The equipment of a location and of the locations inside it. */
export function LocationEquipment({ locationId }: { locationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['locationEquipment', locationId], (orm, page) =>
    listEquipment(orm, matchEquipmentFilters({ ...NO_FILTERS, locationId }), page),
  );

  return (
    <Section title={t('modules.equipment')}>
      <QueryView query={query}>
        {(summaries) => (
          <ListGroup>
            {summaries.length === 0 && <HintRow text={t('equipment.noneHere')} />}
            {summaries.map(({ id, name, code, locationName }) => (
              <ListRow
                key={id}
                icon={MODULE_ICONS.equipment}
                title={name}
                subtitle={locationName ?? undefined}
                code={code}
                onPress={() => navigation.navigate('EquipmentDetail', { id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <ShowMoreButton query={query} />
    </Section>
  );
}
