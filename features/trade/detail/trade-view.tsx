import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { MenuButton } from '@/components/menu';
import { Notice } from '@/components/notice';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { AttachmentSection, canUseCommercial } from '@/features/commercial';
import { ConflictNotes } from '@/features/sync';
import { useLocalQuery } from '@/hooks/use-local-query';
import { usePushScreen } from '@/hooks/use-push-screen';
import type { TradeCollection } from '@/lib/database/tables/trade';
import { joinParts } from '@/lib/format';

import { getTradeActions } from './actions';
import { LineTable } from './line-table';
import { TradeHeading } from './trade-heading';
import { useActionControls } from './use-action-controls';
import { TradeRow } from '../list/trade-row';
import { SharePdfButton } from '../pdf/share-pdf-button';
import { loadTradeDetails, type TradeDetails } from '../queries';

function RelatedRecords({ details }: { details: TradeDetails }): ReactNode {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { intervention, related } = details;

  if (!intervention && related.length === 0) return null;
  return (
    <Section title={t('trade.related')}>
      <ListGroup>
        {intervention && (
          <ListRow
            icon={MODULE_ICONS.interventions}
            title={intervention.title}
            subtitle={joinParts(
              intervention.number ?? t('collections.interventions'),
              t(`statuses.${intervention.status}`),
            )}
            onPress={() => pushScreen('InterventionDetail', { id: intervention.id })}
          />
        )}
        {related.map((summary) => (
          <TradeRow key={summary.id} summary={summary} isPartyHidden />
        ))}
      </ListGroup>
    </Section>
  );
}

function LoadedView({ details }: { details: TradeDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { describeAction, sheet } = useActionControls(details);
  const { id, collection, number, status, lines, notes } = details;
  const { pinned, menu } = getTradeActions(viewer, details);
  const [primaryAction, secondaryAction] = pinned;
  const canUse = canUseCommercial(viewer, collection, details);

  const footer = primaryAction && (
    <Row wraps>
      {secondaryAction && <Button {...describeAction(secondaryAction)} grow={1} />}
      <Button {...describeAction(primaryAction)} variant="primary" grow={2} />
    </Row>
  );
  const shareAccessItem = {
    label: t('common.shareAccess'),
    icon: 'vpn-key',
    onPress: () => navigation.navigate('ShareAccess', { collection, id }),
  } as const;
  const actions = (
    <>
      <SharePdfButton details={details} />
      <MenuButton items={[shareAccessItem, ...menu.map(describeAction)]} />
    </>
  );
  return (
    <Screen code={number ?? t('trade.unnumbered')} actions={actions} footer={footer} isRefreshable>
      <TradeHeading details={details} />
      <ConflictNotes docId={id} />
      {!canUse && <Notice icon="visibility" message={t('states.viewOnly')} />}
      <Section title={t('commercial.lines')}>
        <LineTable lines={lines} showsProgress={lines.some(({ receivedQty }) => receivedQty > 0)} />
        {canUse && status !== 'draft' && <Notice icon="lock" message={t('trade.onlyDrafts')} />}
      </Section>
      {!!notes && (
        <Section title={t('commercial.notes')}>
          <Card>
            <Column padding="md">
              <Text selectable>{notes}</Text>
            </Column>
          </Card>
        </Section>
      )}
      <RelatedRecords details={details} />
      <AttachmentSection parentType={collection} parentId={id} canEdit={canUse} />
      {sheet}
    </Screen>
  );
}

interface TradeViewProps {
  collection: TradeCollection;
  id: string;
}

export function TradeView({ collection, id }: TradeViewProps): ReactNode {
  const query = useLocalQuery(['tradeDetails', collection, id], (orm) =>
    loadTradeDetails(orm, collection, id),
  );
  return <RecordScreen query={query}>{(details) => <LoadedView details={details} />}</RecordScreen>;
}
