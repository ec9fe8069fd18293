import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import type { Question } from '@/lib/database/tables/questionnaires';

import { QuestionCard } from '../fill/question-card';
import type { AnswerInput } from '../fill/schema';

/** The form as a technician sees it. Its answers are never stored. */
export function QuestionnairePreview({ questions }: { questions: Question[] }): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState<AnswerInput>({});
  return (
    <>
      <Notice icon="visibility" message={t('questionnaires.previewHint')} />
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          index={index}
          value={input[question.id] ?? ''}
          onChange={(value) => setInput({ ...input, [question.id]: value })}
          photoInput={<Notice icon="add-a-photo" message={t('questionnaires.previewPhoto')} />}
        />
      ))}
    </>
  );
}
