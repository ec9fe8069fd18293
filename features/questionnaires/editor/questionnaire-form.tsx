import { StackActions, useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormScreen, FormTextField } from '@/components/form';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { useServices } from '@/contexts/services';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Questionnaire } from '@/lib/database/tables/questionnaires';
import { showToast } from '@/stores/toast';

import { addErrorSummary } from '../error-summary';
import { QuestionnairePreview } from '../library/questionnaire-preview';
import { saveQuestionnaire } from '../mutations';
import { QuestionEditor } from './question-editor';
import {
  buildBlankQuestion,
  buildQuestionInput,
  buildQuestionnaireSchema,
  type QuestionnaireValues,
} from './schema';

interface QuestionnaireFormProps {
  /** Null creates a draft. */
  questionnaire: Questionnaire | null;
}

export function QuestionnaireForm({ questionnaire }: QuestionnaireFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { crypto } = useServices();
  const draft = useDraftForm({
    draftKey: `questionnaires/${questionnaire?.id ?? 'new'}`,
    schema: buildQuestionnaireSchema(i18n.language),
    base: questionnaire,
    defaultValues: {
      title: questionnaire?.title ?? '',
      questions: (questionnaire?.questions ?? []).map((question) =>
        buildQuestionInput(question, i18n.language),
      ),
    },
    save: saveQuestionnaire,
    onSaved: (id) =>
      navigation.dispatch(
        questionnaire ? StackActions.pop() : StackActions.replace('QuestionnaireDetail', { id }),
      ),
  });
  const { control, getValues, handleSubmit } = draft.form;
  const questions = useFieldArray({ control, name: 'questions', keyName: 'key' });
  const { errors } = useFormState({ control });
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [preview, setPreview] = useState<QuestionnaireValues | null>(null);

  function addQuestion(): void {
    const id = crypto.createUuid();
    questions.append(buildBlankQuestion(id));
    setExpandedId(id);
  }

  function removeQuestion(index: number): void {
    const question = getValues(`questions.${index}`);
    questions.remove(index);
    showToast(t('questionnaires.questionRemoved'), {
      label: t('common.undo'),
      onPress: () => questions.insert(index, question),
    });
  }

  function describeErrors(): string | undefined {
    const listError = errors.questions?.root?.message ?? errors.questions?.message;
    if (listError) return t(listError as ParseKeys);
    return errors.title || errors.questions ? t('questionnaires.checkFields') : undefined;
  }

  const isPublished = questionnaire?.status === 'published';
  const previewAction = {
    icon: 'visibility',
    label: t('questionnaires.preview'),
    onPress: () => void handleSubmit(setPreview)(),
  } as const;
  return (
    <FormScreen
      title={t(questionnaire ? 'questionnaires.edit' : 'questionnaires.new')}
      submitLabel={isPublished ? undefined : t('questionnaires.saveDraft')}
      draft={addErrorSummary(draft, describeErrors())}
    >
      {isPublished && <Notice message={t('questionnaires.editPublishedHint')} />}
      <FormTextField
        control={control}
        name="title"
        label={t('questionnaires.title')}
        placeholder={t('questionnaires.titleExample')}
      />
      <Section
        title={t('questionnaires.questions')}
        action={questions.fields.length > 0 ? previewAction : undefined}
      >
        {questions.fields.map(({ key, id }, index) => (
          <QuestionEditor
            key={key}
            control={control}
            index={index}
            isLast={index === questions.fields.length - 1}
            isExpanded={id === expandedId}
            hasError={errors.questions?.[index] !== undefined}
            onToggle={() => setExpandedId(id === expandedId ? null : id)}
            onMove={(toIndex) => questions.move(index, toIndex)}
            onRemove={() => removeQuestion(index)}
          />
        ))}
        <Button
          variant="dashed"
          icon="add"
          label={t('questionnaires.addQuestion')}
          onPress={addQuestion}
        />
      </Section>
      {preview && (
        <Sheet title={preview.title} onClose={() => setPreview(null)}>
          <QuestionnairePreview questions={preview.questions} />
        </Sheet>
      )}
    </FormScreen>
  );
}
