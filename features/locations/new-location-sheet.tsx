import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RecordField } from '@/components/record-field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { RuleError } from '@/lib/errors';

import { saveLocation } from './mutations';

interface NewLocationSheetProps {
  onCreated: (locationId: string) => void;
  onClose: () => void;
}

export function NewLocationSheet({ onCreated, onClose }: NewLocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [name, setName] = useState('');
  const [parentId, setParentId] = useState<string | null>(null);
  const submit = useAction(async () => {
    if (!name.trim()) throw new RuleError('validation.required');
    onCreated(await saveLocation(workspace, { name: name.trim(), parentId }, null));
  });

  const footer = (
    <Button
      variant="primary"
      icon="check"
      label={t('locations.create')}
      onPress={() => void submit.run()}
    />
  );
  return (
    <Sheet title={t('locations.new')} onClose={onClose} footer={footer}>
      <TextField
        label={t('locations.name')}
        defaultValue={name}
        onChangeText={setName}
        error={submit.errorMessage}
      />
      <RecordField
        collection="locations"
        icon="place"
        label={t('locations.parent')}
        placeholder={t('locations.noParent')}
        value={parentId}
        onChange={setParentId}
        onClear={() => setParentId(null)}
      />
    </Sheet>
  );
}
