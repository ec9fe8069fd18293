import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Column } from '@/components/layout';
import { HintRow, ListGroup, ListRow, ValueRow } from '@/components/list-row';
import { MenuButton } from '@/components/menu';
import { ErrorText } from '@/components/notice';
import { QuoteBox } from '@/components/quote-box';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, PARTY_ROUTES } from '@/data/commercial';
import { ConflictNotes } from '@/features/sync';
import { useAction } from '@/hooks/use-action';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { addDaysToDate } from '@/lib/calendar-dates';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { shareAsPdf } from '@/lib/print/document';

import { ContractBand, ContractProgress, STATE_STYLES } from './contract-card';
import { deleteContract } from './mutations';
import { buildContractDocument } from './print-document';
import { type ContractDetails, loadContractDetails } from './queries';
import { AttachmentSection } from '../attachments/attachment-section';
import { canCreateCommercial, canUseCommercial } from '../rights';

interface ContractProps {
  contract: ContractDetails;
}

function ContractActions({ contract }: ContractProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const closeScreen = useCloseScreen();

  const { id, title, partyName, partyType, partyId } = contract;
  return (
    <>
      {canUseCommercial(viewer, 'contracts', contract) && (
        <IconButton
          icon="edit"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ContractForm', { id })}
        />
      )}
      <MenuButton
        items={[
          {
            label: t('common.shareAccess'),
            icon: 'vpn-key',
            onPress: () => navigation.navigate('ShareAccess', { collection: 'contracts', id }),
          },
        ]}
        deletion={
          canCreateCommercial(viewer, 'contracts', partyType, partyId) && {
            title: t('contracts.deleteTitle'),
            message: t('contracts.deleteMessage', { name: title || partyName }),
            onConfirm: () => deleteContract(workspace, contract).then(closeScreen),
          }
        }
      />
    </>
  );
}

function SharePdfButton({ contract }: ContractProps): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const { organisation } = useViewer();
  const context = { t, formatter, language: i18n.language, organisationName: organisation.name };
  const share = useAction(() => shareAsPdf(services, buildContractDocument(contract, context)));

  return (
    <>
      <ErrorText message={share.errorMessage} />
      <Button
        variant="primary"
        icon="share"
        label={t('contracts.share')}
        isBusy={share.isPending}
        onPress={() => void share.run()}
      />
    </>
  );
}

function ContractView({ contract }: ContractProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { formatDate } = useFormatter();

  const { id, partyType, partyId, partyName, end, reference, notes, equipment } = contract;
  const partyCollection = PARTY_COLLECTIONS[partyType];
  return (
    <Screen
      title={t('collections.contracts')}
      actions={<ContractActions contract={contract} />}
      footer={<SharePdfButton contract={contract} />}
      isRefreshable
    >
      <Card tone={STATE_STYLES[contract.state].tone}>
        <ContractBand contract={contract} />
        <Column gap="sm" padding="md">
          <Text variant="heading" role="heading">
            {contract.title || partyName}
          </Text>
          <ContractProgress contract={contract} />
        </Column>
      </Card>
      <ConflictNotes docId={id} />
      <ListGroup>
        <ListRow
          icon={COMMERCIAL_ICONS[partyCollection]}
          title={partyName}
          subtitle={t(`collections.${partyCollection}`)}
          onPress={() => navigation.navigate(PARTY_ROUTES[partyType].detail, { id: partyId })}
        />
        <ValueRow label={t('contracts.start')} value={formatDate(contract.start)} />
        <ValueRow label={t('contracts.end')} value={formatDate(end)} />
        <ValueRow
          label={t('contracts.reminder')}
          value={formatDate(addDaysToDate(end, -contract.noticeDays))}
        />
        {!!reference && <ValueRow label={t('commercial.reference')} value={reference} isCode />}
      </ListGroup>
      {!!notes && (
        <QuoteBox title={t('contracts.terms')}>
          <Text selectable>{notes}</Text>
        </QuoteBox>
      )}
      <IfModuleEnabled module="equipment">
        <Section title={t('contracts.equipment')}>
          <ListGroup>
            {equipment.length === 0 && <HintRow text={t('contracts.noEquipment')} />}
            {equipment.map((row) => (
              <ListRow
                key={row.id}
                title={row.name}
                code={row.code}
                onPress={() => navigation.navigate('EquipmentDetail', { id: row.id })}
              />
            ))}
          </ListGroup>
        </Section>
      </IfModuleEnabled>
      <AttachmentSection
        parentType="contracts"
        parentId={id}
        canEdit={canUseCommercial(viewer, 'contracts', contract)}
      />
    </Screen>
  );
}

export function ContractDetail({ id }: { id: string }): ReactNode {
  const { today } = useOrganisationDay();
  const query = useLocalQuery(['contract', id, today], (orm) =>
    loadContractDetails(orm, id, today),
  );
  return (
    <RecordScreen query={query}>{(contract) => <ContractView contract={contract} />}</RecordScreen>
  );
}
