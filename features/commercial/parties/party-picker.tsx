import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { PickerSheet } from '@/components/picker-sheet';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, type PartyType } from '@/data/commercial';
import { useAction } from '@/hooks/use-action';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { RuleError } from '@/lib/errors';

import { saveParty } from './mutations';
import { listParties } from './queries';
import { canCreateCommercial } from '../rights';

interface PartyPickerProps {
  partyType: PartyType;
  selectedId: string | null;
  onPick: (id: string) => void;
  onClose: () => void;
}

function NewPartySheet({ partyType, onPick, onClose }: PartyPickerProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [name, setName] = useState('');
  const create = useAction(async () => {
    if (!name.trim()) throw new RuleError('validation.required');
    onPick(await saveParty(workspace, partyType, { name: name.trim() }, null));
  });

  const footer = (
    <Button
      variant="primary"
      icon="check"
      label={t('common.save')}
      isBusy={create.isPending}
      onPress={() => void create.run()}
    />
  );
  return (
    <Sheet title={t(`commercial.${partyType}.new`)} onClose={onClose} footer={footer}>
      <TextField
        autoFocus
        label={t('commercial.name')}
        defaultValue={name}
        onChangeText={setName}
        error={create.errorMessage}
      />
    </Sheet>
  );
}

/** Picks a customer or a supplier, or creates one from its name. */
export function PartyPicker(props: PartyPickerProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) return <NewPartySheet {...props} />;
  const { partyType, selectedId, onPick, onClose } = props;
  const collection = PARTY_COLLECTIONS[partyType];
  const footer = canCreateCommercial(viewer, collection, partyType) && (
    <Button
      icon="add"
      label={t(`commercial.${partyType}.new`)}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <PickerSheet
      title={t(`collections.${collection}`)}
      searchLabel={t(`commercial.${partyType}.search`)}
      icon={COMMERCIAL_ICONS[collection]}
      emptyTitle={t(`commercial.${partyType}.empty`)}
      queryKey={['partyList', partyType]}
      search={(orm, searchText, page) => listParties(orm, partyType, searchText, page)}
      describeItem={({ name, contact }) => ({ title: name, subtitle: contact })}
      selectedIds={[selectedId]}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
      footer={footer}
    />
  );
}
