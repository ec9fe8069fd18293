import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { LinkButton } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceGroup } from '@/components/choice-group';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/hooks/use-formatter';
import type { Question } from '@/lib/database/tables/questionnaires';
import { joinParts } from '@/lib/format';

import { describeAcceptable, describeOption } from '../describe';
import { hasOptions, isFailedAnswer, listOptions } from '../rules';
import { SIGNED_NUMBER_PROPS } from '../signed-number';
import { OptionList } from './option-list';
import { parseAnswer } from './schema';

interface QuestionHeadingProps {
  question: Question;
  index: number;
}

export function QuestionHeading({ question, index }: QuestionHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const hint = joinParts(
    !question.required && t('questionnaires.optional'),
    describeAcceptable(question, t, formatter),
  );
  return (
    <Row align="baseline">
      <Text variant="code" color="link" style={styles.number}>
        {String(index + 1).padStart(2, '0')}
      </Text>
      <Column gap="none" isFlexible>
        <Text variant="strong">{question.label}</Text>
        {hint !== '' && <Text variant="secondary">{hint}</Text>}
      </Column>
    </Row>
  );
}

export function FailedBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Badge tone="red" icon="warning" label={t('questionnaires.failed')} />
    </Row>
  );
}

interface AnswerFieldProps {
  question: Question;
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

function AnswerField({ question, value, onChange, error }: AnswerFieldProps): ReactNode {
  const { t } = useTranslation();

  const fieldProps = { label: question.label, isLabelHidden: true, value, error };
  if (hasOptions(question)) {
    const options = listOptions(question).map((option) => ({
      value: option,
      label: describeOption(question, option, t),
    }));
    const Choices = question.type === 'choice' ? OptionList : ChoiceGroup;
    return (
      <>
        <Choices {...fieldProps} options={options} onChange={onChange} />
        {!question.required && value !== '' && (
          <LinkButton label={t('questionnaires.clearAnswer')} onPress={() => onChange('')} />
        )}
      </>
    );
  }
  if (question.type === 'text') {
    return <TextField {...fieldProps} variant="paragraph" onChangeText={onChange} />;
  }
  const unit = question.unit !== '' && (
    <Text variant="code" style={styles.unit}>
      {question.unit}
    </Text>
  );
  return (
    <TextField {...fieldProps} {...SIGNED_NUMBER_PROPS} trailing={unit} onChangeText={onChange} />
  );
}

interface QuestionCardProps extends AnswerFieldProps, QuestionHeadingProps {
  /** The input of a photo question. */
  photoInput: ReactNode;
}

export function QuestionCard({ index, photoInput, ...inputProps }: QuestionCardProps): ReactNode {
  const { i18n } = useTranslation();

  const { question, value } = inputProps;
  const answer = parseAnswer(question, value, i18n.language);
  return (
    <Card testID="question-card">
      <Column padding="md">
        <QuestionHeading question={question} index={index} />
        {question.type === 'photo' ? photoInput : <AnswerField {...inputProps} />}
        {'value' in answer && isFailedAnswer(question, answer.value) && <FailedBadge />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { flexShrink: 0 },
  unit: { paddingRight: SPACING.md },
});
