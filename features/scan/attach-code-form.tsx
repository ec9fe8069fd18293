import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { ErrorText, Notice } from '@/components/notice';
import { RecordField } from '@/components/record-field';
import { Screen } from '@/components/screen';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { EquipmentField } from '@/features/equipment';
import { useAction } from '@/hooks/use-action';
import { useRecord } from '@/hooks/use-local-query';
import { RuleError } from '@/lib/errors';
import { showToast } from '@/stores/toast';

import { attachReading } from './mutations';
import { DETAIL_ROUTES, listAttachableCollections, type Reading } from './reading';
import { ReadingCard } from './reading-card';

export function AttachCodeForm({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const collections = listAttachableCollections(useViewer(), reading);
  const [collection, setCollection] = useState(collections[0] ?? 'equipment');
  const [recordId, setRecordId] = useState<string | null>(null);
  const { data: record } = useRecord(collection, recordId);
  const { kind } = reading;

  const submit = useAction(async () => {
    if (!recordId) throw new RuleError('validation.choose');
    await attachReading(workspace, reading, collection, recordId);
    showToast(t(`scan.${kind}.attached`));
    navigation.dispatch(StackActions.replace(DETAIL_ROUTES[collection], { id: recordId }));
  });

  function selectRecord(id: string | null): void {
    submit.clearError();
    setRecordId(id);
  }

  const fieldProps = { label: t(`collections.${collection}`), value: recordId };
  const isReplacing = kind === 'tag' ? record && 'tagId' in record && record.tagId : record?.code;
  const footer = (
    <>
      <ErrorText message={submit.errorMessage} />
      <Button
        variant="primary"
        icon="link"
        label={t(`scan.${kind}.attach`)}
        isBusy={submit.isPending}
        onPress={() => void submit.run()}
      />
    </>
  );
  return (
    <Screen title={t(`scan.${kind}.title`)} footer={footer}>
      <ReadingCard reading={reading} />
      {collections.length > 1 && (
        <ChoiceGroup
          label={t('scan.attach.target')}
          options={collections.map((value) => ({ value, label: t(`collections.${value}`) }))}
          value={collection}
          onChange={(value) => {
            setCollection(value);
            selectRecord(null);
          }}
        />
      )}
      {collection === 'equipment' ? (
        <EquipmentField {...fieldProps} onChange={selectRecord} />
      ) : (
        <RecordField collection="items" {...fieldProps} onChange={selectRecord} />
      )}
      {!!isReplacing && (
        <Notice icon="warning" message={t(`scan.${kind}.replaces`, { code: record?.code })} />
      )}
    </Screen>
  );
}
