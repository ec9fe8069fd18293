import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardBand } from '@/components/card';
import { ChoiceGroup } from '@/components/choice-group';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { Question } from '@/lib/csv/column-parsers';
import { type Convention, CONVENTIONS } from '@/lib/csv/conventions';

interface QuestionCardProps {
  question: Question;
  answer: Convention | undefined;
  onAnswer: (answer: Convention) => void;
}

/** Asks how to read one ambiguous cell, by showing its two possible values. */
export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern, formatNumber } = useFormatter();

  const { topic, line, header, cell, readings } = question;
  const options = CONVENTIONS[topic].map((value, index) => {
    const reading = readings[index];
    const label =
      typeof reading === 'string'
        ? formatPattern(reading, 'd MMMM yyyy')
        : t(
            `importExport.questions.${Math.abs(Number(reading)) < 1000 ? 'decimals' : 'thousands'}`,
            {
              number: formatNumber(Number(reading)),
            },
          );
    return { value, label };
  });
  const title = t(`importExport.questions.${topic}`);
  const tone = answer ? 'plain' : 'yellow';
  return (
    <Card tone={tone}>
      <CardBand tone={tone} icon={answer ? 'check' : 'help'} label={title} />
      <Column padding="md">
        <Text>{t('importExport.questions.body', { line, header, cell })}</Text>
        <ChoiceGroup
          label={title}
          isLabelHidden
          options={options}
          value={answer ?? null}
          onChange={onAnswer}
        />
      </Column>
    </Card>
  );
}
