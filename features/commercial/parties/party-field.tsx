import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/field';
import { SelectField } from '@/components/select-field';
import { COMMERCIAL_ICONS, type PartyType } from '@/data/commercial';
import { useRecord } from '@/hooks/use-local-query';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

import { PartyPicker } from './party-picker';

interface PartyFieldProps extends Partial<FieldProps> {
  partyType: PartyType;
  value: string | null;
  onChange: (id: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

export function PartyField({
  partyType,
  value,
  onChange,
  label,
  ...fieldProps
}: PartyFieldProps): ReactNode {
  const { t } = useTranslation();
  const collection = PARTY_COLLECTIONS[partyType];
  const { data: party } = useRecord(collection, value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        label={label ?? t(`collections.${collection}`)}
        icon={COMMERCIAL_ICONS[collection]}
        text={party?.name}
        placeholder={fieldProps.onClear && t('common.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PartyPicker
          partyType={partyType}
          selectedId={value}
          onPick={(id) => {
            onChange(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
