import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { useViewer } from '@/contexts/workspace';
import { COMMERCIAL_ICONS, type PartyType } from '@/data/commercial';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { addDaysToDate, addMonthsToDate } from '@/lib/calendar-dates';
import { type Contract, DEFAULT_NOTICE_DAYS } from '@/lib/database/tables/contracts';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

import { CoveredEquipmentField } from './covered-equipment-field';
import { saveContract } from './mutations';
import { buildContractSchema } from './rules';
import { PartyField } from '../parties/party-field';
import { listPartyTypes } from '../rights';

/** Values that another screen fills in for a new contract. */
export interface ContractPreset {
  partyType?: PartyType;
  partyId?: string;
  equipmentId?: string;
}

interface ContractFormProps {
  /** Null creates a contract. */
  contract: Contract | null;
  preset?: ContractPreset;
}

export function ContractForm({ contract, preset = {} }: ContractFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const partyTypes = listPartyTypes(useViewer(), 'contracts', 'use');
  const { formatDate } = useFormatter();
  const { today } = useOrganisationDay();
  const draft = useDraftForm({
    draftKey: `contracts/${contract?.id ?? JSON.stringify(preset)}`,
    schema: buildContractSchema(i18n.language),
    base: contract,
    defaultValues: {
      title: contract?.title ?? '',
      partyType: contract?.partyType ?? preset.partyType ?? partyTypes.at(-1) ?? 'supplier',
      partyId: contract?.partyId ?? preset.partyId ?? null,
      reference: contract?.reference ?? '',
      start: contract?.start ?? today,
      end: contract?.end ?? addDaysToDate(addMonthsToDate(today, 12), -1),
      noticeDays: String(contract?.noticeDays ?? DEFAULT_NOTICE_DAYS),
      equipmentIds: contract?.equipmentIds ?? (preset.equipmentId ? [preset.equipmentId] : []),
      notes: contract?.notes ?? '',
    },
    save: saveContract,
    onSaved: (id) =>
      navigation.dispatch(
        contract ? StackActions.pop() : StackActions.replace('ContractDetail', { id }),
      ),
  });
  const { control, setValue } = draft.form;
  const [title, partyType, start, end] = useWatch({
    control,
    name: ['title', 'partyType', 'start', 'end'],
  });

  function handlePartyTypeChange(newPartyType: PartyType): void {
    if (newPartyType === partyType) return;
    setValue('partyId', null);
    setValue('partyType', newPartyType);
  }

  return (
    <FormScreen title={t(contract ? 'contracts.edit' : 'contracts.new')} draft={draft}>
      <FormPreview
        icon={COMMERCIAL_ICONS.contracts}
        label={t('collections.contracts')}
        name={title}
        subtitle={t('contracts.term', { start: formatDate(start), end: formatDate(end) })}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('commercial.subject')}
        placeholder={t('contracts.titleExample')}
      />
      {!contract && partyTypes.length > 1 && (
        <ChoiceGroup
          label={t('contracts.with')}
          options={partyTypes.map((value) => ({
            value,
            label: t(`collections.${PARTY_COLLECTIONS[value]}`),
          }))}
          value={partyType}
          onChange={handlePartyTypeChange}
        />
      )}
      {partyTypes.includes(partyType) && (
        <FormField
          control={control}
          name="partyId"
          render={(field) => <PartyField partyType={partyType} {...field} />}
        />
      )}
      {(['start', 'end'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          render={(field) => <DateField label={t(`contracts.${name}`)} {...field} />}
        />
      ))}
      <FormTextField
        control={control}
        name="noticeDays"
        variant="number"
        inputMode="numeric"
        label={t('contracts.noticeDays')}
        hint={t('contracts.noticeHint')}
      />
      <IfModuleEnabled module="equipment">
        <FormField
          control={control}
          name="equipmentIds"
          render={(field) => <CoveredEquipmentField {...field} />}
        />
      </IfModuleEnabled>
      <FormTextField control={control} name="reference" label={t('commercial.reference')} />
      <FormTextField
        control={control}
        name="notes"
        variant="paragraph"
        label={t('contracts.terms')}
      />
    </FormScreen>
  );
}
