import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import type { Answer, Question } from '@/lib/database/tables/questionnaires';
import { formatNumberForInput, parseNumber } from '@/lib/numbers';

import { findAnswerError, getAnswerValue } from '../rules';

/** What the user typed or chose, by question id. A question added since has no entry. */
export type AnswerInput = Record<string, string | undefined>;

export function buildAnswerInput(
  questions: readonly Question[],
  answers: readonly Answer[],
  language: string,
): AnswerInput {
  return Object.fromEntries(
    questions.map((question) => {
      const value = getAnswerValue(answers, question);
      const isNumber = question.type === 'number' && value !== '';
      return [question.id, isNumber ? formatNumberForInput(Number(value), language) : value];
    }),
  );
}

/** Converts input to the stored value, which is '' for an unanswered optional question. */
export function parseAnswer(
  question: Question,
  input: string | undefined,
  language: string,
): { value: string } | { errorKey: ParseKeys } {
  const text = input?.trim() ?? '';
  if (question.type === 'number' && text !== '') {
    const result = parseNumber(text, language);
    return 'value' in result ? { value: String(result.value) } : result;
  }
  // An invalid value is an option that was removed from the question after it was chosen.
  const value = findAnswerError(question, text) === null ? text : '';
  return findAnswerError(question, value)
    ? { errorKey: 'questionnaires.answerRequired' }
    : { value };
}

export function buildAnswerSchema(
  questions: readonly Question[],
  language: string,
): z.ZodType<{ answers: Answer[] }, AnswerInput> {
  return z.record(z.string(), z.string().optional()).transform((input, context) => {
    const answers: Answer[] = [];
    for (const question of questions) {
      const result = parseAnswer(question, input[question.id], language);
      if ('errorKey' in result) {
        context.addIssue({ code: 'custom', path: [question.id], message: result.errorKey });
      } else if (result.value !== '') {
        answers.push({ questionId: question.id, value: result.value });
      }
    }
    return { answers };
  });
}
