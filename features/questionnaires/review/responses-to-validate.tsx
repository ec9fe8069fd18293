import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LinkButton } from '@/components/button';
import { CheckboxRow } from '@/components/checkbox-row';
import { Column, Row } from '@/components/layout';
import { ListGroup } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { FieldButton } from '@/components/text-field';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useLocalQuery } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { validateResponses } from '../mutations';
import { loadResponsesToValidate, type ResponseSummary } from '../queries';
import { canManageQuestionnaires, countFailedAnswers } from '../rules';
import { FailedCountBadge, RowBadges, useAuthorLine } from './response-row';

const FIRST_ROW_COUNT = 3;
const MORE_ROW_COUNT = 20;

interface SelectableRowProps extends ResponseSummary {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function SelectableRow({ response, workTitle, ...checkboxProps }: SelectableRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authorLine = useAuthorLine(response);
  return (
    <Row gap="none">
      <Column isFlexible>
        <CheckboxRow
          title={joinParts(response.title, workTitle)}
          subtitle={authorLine}
          {...checkboxProps}
        >
          {countFailedAnswers(response) > 0 && (
            <RowBadges>
              <FailedCountBadge response={response} />
            </RowBadges>
          )}
        </CheckboxRow>
      </Column>
      <FieldButton
        icon="chevron-right"
        label={t('questionnaires.openAnswers', { title: response.title })}
        onPress={() => navigation.navigate('QuestionnaireResponse', { id: response.id })}
      />
    </Row>
  );
}

function ReviewQueue(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const [limit, setLimit] = useState(FIRST_ROW_COUNT);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { data } = useLocalQuery(
    ['responsesToValidate', viewer, limit],
    (orm) => loadResponsesToValidate(orm, viewer, limit),
    { keepsPreviousData: true },
  );
  const responses = data?.summaries.map((summary) => summary.response) ?? [];
  const selected = responses.filter((response) => selectedIds.includes(response.id));
  const validate = useAction(async () => {
    await validateResponses(workspace, selected);
    setSelectedIds([]);
    showToast(t('questionnaires.validatedCount', { count: selected.length }));
  });

  function setSelected(id: string, isSelected: boolean): void {
    setSelectedIds(isSelected ? [...selectedIds, id] : selectedIds.filter((other) => other !== id));
  }

  if (!data || data.totalCount === 0) return null;
  const hiddenCount = data.totalCount - responses.length;
  const passedIds = responses
    .filter((response) => countFailedAnswers(response) === 0)
    .map((response) => response.id);
  const selectPassed = {
    label: t('questionnaires.selectPassed'),
    onPress: () => setSelectedIds(passedIds),
  };
  return (
    <Section
      title={joinParts(t('questionnaires.toValidate'), String(data.totalCount))}
      action={passedIds.length > 1 ? selectPassed : undefined}
    >
      <ListGroup>
        {data.summaries.map((summary) => (
          <SelectableRow
            key={summary.response.id}
            {...summary}
            isChecked={selectedIds.includes(summary.response.id)}
            onChange={(isChecked) => setSelected(summary.response.id, isChecked)}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && (
        <LinkButton
          label={t('common.showMore', { hiddenCount })}
          onPress={() => setLimit(limit + MORE_ROW_COUNT)}
        />
      )}
      <ErrorText message={validate.errorMessage} />
      {selected.length > 0 && (
        <Button
          icon="done-all"
          label={t('questionnaires.validateCount', { count: selected.length })}
          isBusy={validate.isPending}
          onPress={() => void validate.run()}
        />
      )}
    </Section>
  );
}

export function ResponsesToValidate(): ReactNode {
  return canManageQuestionnaires(useViewer()) ? <ReviewQueue /> : null;
}
