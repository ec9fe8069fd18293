import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/layout';
import { MenuButton } from '@/components/menu';
import { QuoteBox } from '@/components/quote-box';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, PARTY_ROUTES, type PartyType } from '@/data/commercial';
import { ConflictNotes } from '@/features/sync';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useRecord } from '@/hooks/use-local-query';
import { type Party, PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

import { ContactCard } from './contact-card';
import { deleteParty } from './mutations';
import { canCreateCommercial, canUseCommercial } from '../rights';

function PartyActions({ partyType, party }: { partyType: PartyType; party: Party }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const closeScreen = useCloseScreen();

  const { id, name } = party;
  const collection = PARTY_COLLECTIONS[partyType];
  return (
    <>
      {canUseCommercial(viewer, collection, { id, partyType }) && (
        <IconButton
          icon="edit"
          label={t('common.edit')}
          onPress={() => navigation.navigate(PARTY_ROUTES[partyType].form, { id })}
        />
      )}
      <MenuButton
        items={[
          {
            label: t('common.shareAccess'),
            icon: 'vpn-key',
            onPress: () => navigation.navigate('ShareAccess', { collection, id }),
          },
        ]}
        deletion={
          canCreateCommercial(viewer, collection, partyType) && {
            title: t(`commercial.${partyType}.deleteTitle`),
            message: t('commercial.deleteMessage', { name }),
            onConfirm: () => deleteParty(workspace, partyType, party).then(closeScreen),
          }
        }
      />
    </>
  );
}

interface PartyDetailProps {
  partyType: PartyType;
  id: string;
  /** The sections that list the party's records. */
  children: ReactNode;
}

export function PartyDetail({ partyType, id, children }: PartyDetailProps): ReactNode {
  const { t } = useTranslation();
  const collection = PARTY_COLLECTIONS[partyType];
  const query = useRecord(collection, id);
  return (
    <RecordScreen query={query}>
      {(party) => (
        <Screen
          title={t(`collections.${collection}`)}
          actions={<PartyActions partyType={partyType} party={party} />}
          isRefreshable
        >
          <Row gap="md">
            <IconTile icon={COMMERCIAL_ICONS[collection]} tone="grey" />
            <Text variant="heading" role="heading" isFlexible>
              {party.name}
            </Text>
          </Row>
          <ConflictNotes docId={id} />
          <ContactCard party={party} />
          {!!party.notes && (
            <QuoteBox title={t('commercial.notes')}>
              <Text selectable>{party.notes}</Text>
            </QuoteBox>
          )}
          {children}
        </Screen>
      )}
    </RecordScreen>
  );
}
