import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField, FormScreen } from '@/components/form';
import { Notice } from '@/components/notice';
import { useViewer } from '@/contexts/workspace';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { useUserNames } from '@/hooks/use-user-names';
import { showToast } from '@/stores/toast';

import { ColleagueField, ModuleField, SharedRecordField } from './grant-fields';
import { isAlreadyHeld } from './holdings';
import { createGrant } from './mutations';
import {
  buildGrantSchema,
  type GrantInput,
  type GrantValues,
  listScopeKinds,
  RIGHTS,
  type ScopeKind,
  type ShareableCollection,
} from './rules';

function AlreadyHeldNotice({ values }: { values: GrantValues }): ReactNode {
  const { t } = useTranslation();
  const { organisation } = useViewer();
  const getUserName = useUserNames();
  const { data: isHeld } = useLocalQuery(['isAlreadyHeld', values], (orm) =>
    isAlreadyHeld(orm, organisation.id, values),
  );

  if (!isHeld) return null;
  return <Notice message={t('access.alreadyHeld', { name: getUserName(values.toUserId) })} />;
}

interface GrantFormProps {
  /** With `id`, the record that the form starts on. */
  collection?: ShareableCollection;
  id?: string;
}

export function GrantForm({ collection, id }: GrantFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { formatPattern } = useFormatter();
  const now = useNow();

  const kinds = listScopeKinds(viewer, collection);
  const presetKind = kinds.find((kind) => kind === collection);
  const schema = buildGrantSchema(now);
  const draft = useDraftForm<GrantInput, GrantValues, null>({
    draftKey: `grant/${id ?? 'new'}`,
    schema,
    base: null,
    defaultValues: {
      kind: presetKind ?? kinds[0] ?? 'module',
      scope: (presetKind && id) ?? null,
      toUserId: null,
      right: 'view',
      lastDay: formatPattern(addDays(now, 1), 'yyyy-MM-dd'),
    },
    save: (workspace, values) => createGrant(workspace, viewer, values),
    onSaved: () => {
      showToast(t('access.shared'));
      navigation.goBack();
    },
  });
  const { control, setValue } = draft.form;
  const input = useWatch({ control }) as GrantInput;

  function handleKindChange(kind: ScopeKind): void {
    if (kind === input.kind) return;
    setValue('scope', null);
    setValue('kind', kind);
  }

  const { data: completeValues } = schema.safeParse(input);
  return (
    <FormScreen title={t('common.shareAccess')} submitLabel={t('common.share')} draft={draft}>
      <ChoiceGroup
        label={t('access.what')}
        options={kinds.map((value) => ({
          value,
          label: t(value === 'module' ? 'access.module' : `collections.${value}`),
        }))}
        value={input.kind}
        onChange={handleKindChange}
      />
      <FormField
        control={control}
        name="scope"
        render={(field) =>
          input.kind === 'module' ? (
            <ModuleField {...field} />
          ) : (
            <SharedRecordField collection={input.kind} {...field} />
          )
        }
      />
      <FormField
        control={control}
        name="toUserId"
        render={(field) => <ColleagueField {...field} />}
      />
      {completeValues && <AlreadyHeldNotice values={completeValues} />}
      <FormField
        control={control}
        name="right"
        render={(field) => (
          <ChoiceGroup
            label={t('access.right')}
            hint={t(`access.rightHints.${field.value}`)}
            options={RIGHTS.map((value) => ({ value, label: t(`access.rights.${value}`) }))}
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="lastDay"
        render={(field) => (
          <DateField label={t('access.until')} hint={t('access.untilHint')} {...field} />
        )}
      />
    </FormScreen>
  );
}
