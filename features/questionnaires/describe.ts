import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import type {
  Question,
  Questionnaire,
  QuestionnaireResponse,
} from '@/lib/database/tables/questionnaires';
import type { Formatter } from '@/lib/format';

type Status = Questionnaire['status'] | QuestionnaireResponse['status'];

const STATUS_STYLES: Record<Status, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'grey', icon: 'edit' },
  published: { tone: 'blue', icon: 'public' },
  submitted: { tone: 'green', icon: 'check' },
  validated: { tone: 'darkGreen', icon: 'done-all' },
  rejected: { tone: 'yellow', icon: 'undo' },
};

/** The props of a status's `Badge` or `CardBand`. */
export function describeStatus(
  status: Status,
  t: TFunction,
): { tone: Tone; icon: IconName; label: string } {
  return { ...STATUS_STYLES[status], label: t(`questionnaires.statuses.${status}`) };
}

export function describeOption(
  { type }: Pick<Question, 'type'>,
  option: string,
  t: TFunction,
): string {
  if (type !== 'yes_no') return option;
  return t(option === 'yes' ? 'common.yes' : 'common.no');
}

/** The text of any answer but a photo. */
export function describeAnswer(
  question: Question,
  value: string,
  t: TFunction,
  formatter: Formatter,
): string {
  return question.type === 'number'
    ? `${formatter.formatNumber(Number(value))} ${question.unit}`.trim()
    : describeOption(question, value, t);
}

/** "Acceptable: 10 °C to 70 °C", or '' when every answer is acceptable. */
export function describeAcceptable(question: Question, t: TFunction, formatter: Formatter): string {
  const describe = (value: number | string | null): string =>
    value === null ? '' : describeAnswer(question, String(value), t, formatter);
  const [min, max] = [describe(question.min), describe(question.max)];
  if (min && max) return t('questionnaires.acceptable.range', { min, max });
  if (min) return t('questionnaires.acceptable.atLeast', { min });
  if (max) return t('questionnaires.acceptable.atMost', { max });
  const answers = question.acceptableAnswers.map(describe).join(', ');
  return answers && t('questionnaires.acceptable.answers', { answers });
}
