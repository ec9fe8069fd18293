import { StackActions, useNavigation } from '@react-navigation/native';
import { eq, or } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useLocalQuery } from '@/hooks/use-local-query';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import { joinParts } from '@/lib/format';

/** The work that this one follows, and its own follow-ups. */
export function LinkedWork({ intervention }: { intervention: Intervention }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, followUpOfId } = intervention;
  const { data: linkedWork } = useLocalQuery(['linkedWork', id, followUpOfId], (orm) =>
    orm
      .select()
      .from(interventions)
      .where(
        or(
          eq(interventions.followUpOfId, id),
          followUpOfId ? eq(interventions.id, followUpOfId) : undefined,
        ),
      )
      .orderBy(interventions.createdAt),
  );

  if (!linkedWork?.length) return null;
  return (
    <Section title={t('interventions.linkedWork')}>
      <ListGroup>
        {linkedWork.map((work) => {
          const isSource = work.id === followUpOfId;
          return (
            <ListRow
              key={work.id}
              icon={isSource ? 'history' : 'subdirectory-arrow-right'}
              title={work.title}
              subtitle={joinParts(
                t(isSource ? 'interventions.originalWork' : 'interventions.followUp'),
                t(`statuses.${work.status}`),
              )}
              code={work.number ?? t('interventions.unnumbered')}
              onPress={() =>
                navigation.dispatch(StackActions.push('InterventionDetail', { id: work.id }))
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
