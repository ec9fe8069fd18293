import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useId } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Notice } from '@/components/notice';
import { RecordField } from '@/components/record-field';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import {
  canCreateCommercial,
  canUseCommercial,
  listPartyTypes,
  PartyField,
} from '@/features/commercial';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import type { TradeCollection } from '@/lib/database/tables/trade';
import { RuleError } from '@/lib/errors';
import type { Viewer } from '@/lib/viewer';

import { type InitialValues, loadInitialValues, type TradeFormParams } from './initial-values';
import { LineEditor, LiveTotal } from './line-editor';
import { buildTradeSchema } from './schema';
import { TRADE_KINDS } from '../kinds';
import { saveTradeDocument } from '../mutations';
import { getRecipientType } from '../rules';

interface TradeFormProps {
  collection: TradeCollection;
  params: TradeFormParams;
}

/** Each way into the form keeps a draft of its own. */
function buildDraftKey({ collection, params }: TradeFormProps): string {
  const { id, copyOfId, partyType, partyId, interventionId, itemId, source } = params;
  const presets = [copyOfId, partyType, partyId, interventionId, itemId, source].filter(Boolean);
  return [collection, id ?? 'new', ...presets].join('/');
}

function canSave(
  viewer: Viewer,
  collection: TradeCollection,
  { base, values }: InitialValues,
): boolean {
  return base
    ? canUseCommercial(viewer, collection, base)
    : canCreateCommercial(viewer, collection, values.partyType, values.partyId ?? undefined);
}

function LoadedForm({ initial, ...props }: TradeFormProps & { initial: InitialValues }): ReactNode {
  const { collection, params } = props;
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { base } = initial;
  const draft = useDraftForm({
    draftKey: buildDraftKey(props),
    schema: buildTradeSchema(i18n.language),
    base,
    defaultValues: initial.values,
    async save(workspace, values, editBase) {
      const isSameParty = values.partyId === editBase?.partyId;
      if (
        !isSameParty &&
        !canCreateCommercial(viewer, collection, values.partyType, values.partyId)
      ) {
        throw new RuleError('errors.forbidden');
      }
      return saveTradeDocument(workspace, collection, values, editBase);
    },
    onSaved: (id) =>
      navigation.dispatch(
        base
          ? StackActions.pop()
          : StackActions.replace(TRADE_KINDS[collection].detailRoute, { id }),
      ),
  });
  const { form } = draft;
  const { control } = form;
  const partyType = useWatch({ control, name: 'partyType' });
  const partyTypes = listPartyTypes(viewer, collection, 'use');
  const isPartyTypeFixed = !!base || !!params.partyType || partyTypes.length < 2;

  return (
    <FormScreen
      title={t(`trade.${collection}.${base ? 'edit' : 'new'}`)}
      draft={draft}
      summary={<LiveTotal form={form} />}
    >
      {base && base.status !== 'draft' && <Notice icon="lock" message={t('trade.onlyDrafts')} />}
      {!isPartyTypeFixed && (
        <ChoiceGroup
          label={t('commercial.party')}
          isLabelHidden
          options={partyTypes.map((value) => ({
            value,
            label: t(`collections.${PARTY_COLLECTIONS[value]}`),
          }))}
          value={partyType}
          onChange={(value) => {
            if (value !== partyType) form.setValue('partyId', null);
            form.setValue('partyType', value);
          }}
        />
      )}
      <FormField
        control={control}
        name="partyId"
        render={(field) => <PartyField partyType={partyType} {...field} />}
      />
      <FormTextField control={control} name="title" label={t('commercial.subject')} />
      <LineEditor form={form} />
      <FormField
        control={control}
        name="date"
        render={(field) => <DateField label={t('commercial.date')} {...field} />}
      />
      <FormField
        control={control}
        name="dueDate"
        render={(field) => (
          <DateField
            label={t(`trade.${collection}.dueDate`)}
            onClear={() => field.onChange(null)}
            {...field}
          />
        )}
      />
      <FormTextField control={control} name="reference" label={t('commercial.reference')} />
      <IfModuleEnabled module="interventions">
        <FormField
          control={control}
          name="interventionId"
          render={(field) => (
            <RecordField
              collection="interventions"
              icon={MODULE_ICONS.interventions}
              label={t('collections.interventions')}
              placeholder={t('common.none')}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        />
      </IfModuleEnabled>
      <FormTextField
        control={control}
        name="notes"
        variant="paragraph"
        label={t('commercial.notes')}
        hint={t('trade.notesHint')}
      />
    </FormScreen>
  );
}

export function TradeForm({ collection, params }: TradeFormProps): ReactNode {
  const { i18n } = useTranslation();
  const viewer = useViewer();
  const { createUuid } = useWorkspace().services.crypto;
  const { today } = useOrganisationDay();
  const partyTypes = listPartyTypes(viewer, collection, 'use');
  const recipientType = getRecipientType(collection);
  const defaultPartyType = partyTypes.includes(recipientType)
    ? recipientType
    : (partyTypes[0] ?? recipientType);
  // The form reads its defaults once, so it must not start from those cached by an earlier visit.
  const visitId = useId();
  const query = useLocalQuery(['tradeForm', visitId, collection, params], (orm) =>
    loadInitialValues(orm, collection, params, {
      today,
      language: i18n.language,
      defaultPartyType,
      createUuid,
    }),
  );

  return (
    <RecordScreen query={query}>
      {(initial) =>
        canSave(viewer, collection, initial) ? (
          <LoadedForm collection={collection} params={params} initial={initial} />
        ) : (
          <Screen>
            <NoPermissionState />
          </Screen>
        )
      }
    </RecordScreen>
  );
}
