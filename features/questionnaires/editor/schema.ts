import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { MAX_LINE_LENGTH } from '@/constants/limits';
import type { Question, Questionnaire } from '@/lib/database/tables/questionnaires';
import { formatNumberForInput, parseNumber } from '@/lib/numbers';
import { requiredText, withMessage } from '@/lib/validation';

import { listOptions, MAX_PHOTO_QUESTION_COUNT } from '../rules';

export const QUESTION_TYPES = ['yes_no', 'number', 'text', 'choice', 'photo'] as const;
/** The server's limit on the length of a list. */
const MAX_LIST_LENGTH = 500;

/** Holds the settings of every type, so that changing the type and back loses nothing. */
const questionInputSchema = z.object({
  id: z.string(),
  type: z.enum(QUESTION_TYPES),
  label: z.string(),
  required: z.boolean(),
  /** One option per line. */
  optionsText: z.string(),
  acceptableAnswers: z.array(z.string()),
  min: z.string(),
  max: z.string(),
  unit: z.string(),
});

export type QuestionInput = z.input<typeof questionInputSchema>;
export interface QuestionnaireInput {
  title: string;
  questions: QuestionInput[];
}
export type QuestionnaireValues = Pick<Questionnaire, 'title' | 'questions'>;

export function buildBlankQuestion(id: string): QuestionInput {
  return {
    id,
    type: 'yes_no',
    label: '',
    required: true,
    optionsText: '',
    acceptableAnswers: [],
    min: '',
    max: '',
    unit: '',
  };
}

export function buildQuestionInput(
  { options, min, max, ...question }: Question,
  language: string,
): QuestionInput {
  const formatBound = (bound: number | null): string =>
    bound === null ? '' : formatNumberForInput(bound, language);
  return {
    ...question,
    optionsText: options.join('\n'),
    min: formatBound(min),
    max: formatBound(max),
  };
}

/** The distinct lines of a choice question's text. Other types have no options. */
export function parseOptions({ type, optionsText }: QuestionInput): string[] {
  if (type !== 'choice') return [];
  return [...new Set(optionsText.split('\n').map((line) => line.trim()))].filter(Boolean);
}

function parseQuestion(
  input: QuestionInput,
  language: string,
  addError: (field: keyof QuestionInput, key: ParseKeys) => void,
): Question {
  const { id, type, required } = input;

  function parseBound(field: 'min' | 'max'): number | null {
    if (type !== 'number' || !input[field].trim()) return null;
    const result = parseNumber(input[field], language);
    if ('value' in result) return result.value;
    addError(field, result.errorKey);
    return null;
  }

  const label = input.label.trim();
  const options = parseOptions(input);
  const [min, max] = [parseBound('min'), parseBound('max')];
  if (!label) addError('label', 'validation.required');
  if (type === 'choice' && options.length < 2)
    addError('optionsText', 'questionnaires.needsOptions');
  if (options.length > MAX_LIST_LENGTH || options.some(({ length }) => length > MAX_LINE_LENGTH)) {
    addError('optionsText', 'questionnaires.optionsTooLong');
  }
  if (min !== null && max !== null && min > max) addError('max', 'questionnaires.maxBelowMin');

  const acceptableAnswers = listOptions({ type, options }).filter((option) =>
    input.acceptableAnswers.includes(option),
  );
  const unit = type === 'number' ? input.unit.trim() : '';
  return { id, type, label, required, options, acceptableAnswers, min, max, unit };
}

export function buildQuestionnaireSchema(
  language: string,
): z.ZodType<QuestionnaireValues, QuestionnaireInput> {
  const questionsSchema = z
    .array(questionInputSchema)
    .min(1, withMessage('questionnaires.needsQuestion'))
    .max(MAX_LIST_LENGTH, withMessage('questionnaires.tooManyQuestions'))
    .transform((inputs, context) => {
      const excessPhotos = inputs
        .filter(({ type }) => type === 'photo')
        .slice(MAX_PHOTO_QUESTION_COUNT);
      return inputs.map((input, index) => {
        const addError = (field: keyof QuestionInput, message: ParseKeys): void =>
          context.addIssue({ code: 'custom', path: [index, field], message });
        if (excessPhotos.includes(input)) addError('type', 'questionnaires.tooManyPhotos');
        return parseQuestion(input, language, addError);
      });
    });
  return z.object({ title: requiredText, questions: questionsSchema });
}
