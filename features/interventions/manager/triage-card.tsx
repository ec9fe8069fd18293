import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsideLayout } from '@/components/aside-layout';
import { LinkButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/tokens';
import { useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import { joinParts } from '@/lib/format';

import { AssignSheet } from '../detail/team-section';
import { InterventionCard } from '../list/intervention-card';
import type { InterventionSummary } from '../queries';
import { cancelWork } from '../work-mutations';

interface TriageCardProps {
  summary: InterventionSummary;
  isRequest: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A card of open work, with the decisions that a manager can take without opening it. */
export function TriageCard({ isRequest, ...cardProps }: TriageCardProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatTimestamp } = useFormatter();
  const getUserName = useUserNames();
  const [sheet, setSheet] = useState<'assign' | 'decline' | null>(null);

  const { intervention } = cardProps.summary;
  const { id, title, assigneeIds, createdById, createdAt } = intervention;
  const team = assigneeIds.map(getUserName).join(', ');
  const closeSheet = (): void => setSheet(null);
  const actions = (
    <Row gap="lg" style={{ flexShrink: 1 }}>
      {isRequest && (
        <LinkButton label={t('interventions.decline')} onPress={() => setSheet('decline')} />
      )}
      <LinkButton
        icon="person-add"
        label={t(team ? 'interventions.reassign' : 'interventions.assign')}
        onPress={() => setSheet('assign')}
      />
    </Row>
  );
  return (
    <>
      <InterventionCard {...cardProps} showsDescription={isRequest} />
      <Row>
        <AsideLayout aside={actions}>
          <Text variant="secondary" style={{ paddingVertical: SPACING.sm }}>
            {team || joinParts(getUserName(createdById), formatTimestamp(createdAt))}
          </Text>
        </AsideLayout>
      </Row>
      {sheet === 'assign' && <AssignSheet intervention={intervention} onClose={closeSheet} />}
      {sheet === 'decline' && (
        <ConfirmSheet
          title={t('interventions.declineTitle')}
          message={t('interventions.declineMessage', { title })}
          confirmLabel={t('interventions.decline')}
          onConfirm={() => cancelWork(workspace, id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
