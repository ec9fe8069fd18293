import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen } from '@/components/form';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { Text } from '@/components/text';
import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { PickedImage } from '@/lib/device/types';
import { joinParts } from '@/lib/format';

import { addErrorSummary } from '../error-summary';
import { type AnswerContext, buildAnswerDraftKey } from '../queries';
import { ResponseDetail } from '../review/response-detail';
import { ReviewNote } from '../review/review-note';
import { canAnswer } from '../rules';
import { addAnswerPhoto, submitAnswers } from './mutations';
import { PhotoAnswerInput } from './photo-answer';
import { QuestionCard } from './question-card';
import { buildAnswerInput, buildAnswerSchema } from './schema';

function EditableAnswers({ context }: { context: AnswerContext }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { images } = useServices();
  const { title, questions, intervention, ownResponse } = context;
  const draft = useDraftForm({
    draftKey: buildAnswerDraftKey(context),
    schema: buildAnswerSchema(questions, i18n.language),
    defaultValues: buildAnswerInput(questions, ownResponse?.answers ?? [], i18n.language),
    base: null,
    save: (workspace, { answers }) => submitAnswers(workspace, context, answers),
    onSaved: (id) => navigation.dispatch(StackActions.popTo('QuestionnaireResponse', { id })),
  });
  const { control, getValues } = draft.form;
  const { errors } = useFormState({ control });

  function savePhoto(image: PickedImage): Promise<string> {
    const formValues = Object.values(getValues());
    return addAnswerPhoto(workspace, images, context, { image, formValues });
  }

  const isCorrection = ownResponse?.status === 'rejected';
  const firstInvalid = questions.find((question) => errors[question.id]);
  const summary = firstInvalid && t('questionnaires.checkAnswer', { question: firstInvalid.label });
  return (
    <FormScreen
      title={t(isCorrection ? 'questionnaires.correct' : 'questionnaires.fillIn')}
      submitLabel={t(isCorrection ? 'questionnaires.resubmit' : 'questionnaires.submit')}
      draft={addErrorSummary(draft, summary)}
    >
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="secondary">{joinParts(intervention.number, intervention.title)}</Text>
      </Column>
      {isCorrection && <ReviewNote response={ownResponse} />}
      {questions.map((question, index) => (
        <FormField
          key={question.id}
          control={control}
          name={question.id}
          render={({ value = '', ...field }) => (
            <QuestionCard
              question={question}
              index={index}
              value={value}
              {...field}
              photoInput={
                <PhotoAnswerInput
                  label={question.label}
                  value={value}
                  savePhoto={savePhoto}
                  {...field}
                />
              }
            />
          )}
        />
      ))}
    </FormScreen>
  );
}

/** The user's form or, once it can no longer change, their response. */
export function AnswerForm({ context }: { context: AnswerContext }): ReactNode {
  const viewer = useViewer();

  const { intervention, ownResponse } = context;
  if (canAnswer(viewer, intervention, ownResponse)) return <EditableAnswers context={context} />;
  if (ownResponse) return <ResponseDetail response={ownResponse} intervention={intervention} />;
  return (
    <Screen>
      <NoPermissionState />
    </Screen>
  );
}
