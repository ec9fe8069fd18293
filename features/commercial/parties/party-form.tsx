import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { COMMERCIAL_ICONS, PARTY_ROUTES, type PartyType } from '@/data/commercial';
import { useDraftForm } from '@/hooks/use-draft-form';
import { type Party, PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { joinParts } from '@/lib/format';

import { saveParty } from './mutations';
import { partySchema } from './rules';

interface PartyFormProps {
  partyType: PartyType;
  /** Null creates a party. */
  party: Party | null;
}

export function PartyForm({ partyType, party }: PartyFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useDraftForm({
    draftKey: `${PARTY_COLLECTIONS[partyType]}/${party?.id ?? 'new'}`,
    schema: partySchema,
    base: party,
    defaultValues: {
      name: party?.name ?? '',
      contact: party?.contact ?? '',
      email: party?.email ?? '',
      phone: party?.phone ?? '',
      address: party?.address ?? '',
      notes: party?.notes ?? '',
    },
    save: (workspace, values, base) => saveParty(workspace, partyType, values, base),
    onSaved: (id) =>
      navigation.dispatch(
        party ? StackActions.pop() : StackActions.replace(PARTY_ROUTES[partyType].detail, { id }),
      ),
  });
  const { control } = draft.form;
  const [name, contact, phone] = useWatch({ control, name: ['name', 'contact', 'phone'] });

  const collection = PARTY_COLLECTIONS[partyType];
  return (
    <FormScreen title={t(`commercial.${partyType}.${party ? 'edit' : 'new'}`)} draft={draft}>
      <FormPreview
        icon={COMMERCIAL_ICONS[collection]}
        label={t(`collections.${collection}`)}
        name={name}
        subtitle={joinParts(contact, phone) || t('commercial.noContact')}
      />
      <FormTextField control={control} name="name" label={t('commercial.name')} />
      <FormTextField
        control={control}
        name="contact"
        label={t('commercial.contact')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="phone" label={t('commercial.phone')} inputMode="tel" />
      <FormTextField
        control={control}
        name="email"
        label={t('commercial.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        variant="paragraph"
        label={t('commercial.address')}
      />
      <FormTextField
        control={control}
        name="notes"
        variant="paragraph"
        label={t('commercial.notes')}
      />
    </FormScreen>
  );
}
