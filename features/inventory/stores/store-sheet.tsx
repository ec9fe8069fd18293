import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { RecordField } from '@/components/record-field';
import { SubmitSheet } from '@/components/submit-sheet';
import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import type { Store } from '@/lib/database/tables/inventory';

import { saveStore } from './mutations';

interface StoreSheetProps {
  /** Null creates a store. */
  store: Store | null;
  onSaved: (storeId: string) => void;
  onClose: () => void;
}

export function StoreSheet({ store, onSaved, onClose }: StoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [name, setName] = useState(store?.name ?? '');
  const [locationId, setLocationId] = useState(store?.locationId ?? null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const trimmedName = name.trim();

  async function handleSubmit(): Promise<void> {
    setIsSubmitted(true);
    if (trimmedName) onSaved(await saveStore(workspace, { name: trimmedName, locationId }, store));
  }

  return (
    <SubmitSheet
      title={t(store ? 'inventory.editStore' : 'inventory.newStore')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {store && <ConflictNotes docId={store.id} />}
      <TextField
        label={t('inventory.name')}
        defaultValue={name}
        onChangeText={setName}
        error={isSubmitted && !trimmedName ? t('validation.required') : undefined}
      />
      <IfModuleEnabled module="equipment">
        <RecordField
          collection="locations"
          icon="place"
          label={t('inventory.location')}
          placeholder={t('common.none')}
          value={locationId}
          onChange={setLocationId}
          onClear={() => setLocationId(null)}
        />
      </IfModuleEnabled>
    </SubmitSheet>
  );
}
