import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/checkbox-row';
import { ChoiceGroup } from '@/components/choice-group';
import { Field } from '@/components/field';
import { FormField, FormTextField } from '@/components/form';
import { Column, Row } from '@/components/layout';
import { ListGroup } from '@/components/list-row';

import { describeOption } from '../describe';
import { listOptions } from '../rules';
import { SIGNED_NUMBER_PROPS } from '../signed-number';
import {
  parseOptions,
  QUESTION_TYPES,
  type QuestionInput,
  type QuestionnaireInput,
  type QuestionnaireValues,
} from './schema';

export interface QuestionProps {
  control: Control<QuestionnaireInput, unknown, QuestionnaireValues>;
  index: number;
}

interface AcceptableAnswersProps {
  question: QuestionInput;
  value: string[];
  onChange: (answers: string[]) => void;
}

function AcceptableAnswers({ question, value, onChange }: AcceptableAnswersProps): ReactNode {
  const { t } = useTranslation();

  const options = listOptions({ type: question.type, options: parseOptions(question) });
  if (options.length === 0) return null;
  return (
    <Field label={t('questionnaires.acceptableAnswers')} hint={t('questionnaires.acceptableHint')}>
      <ListGroup>
        {options.map((option) => (
          <CheckboxRow
            key={option}
            title={describeOption(question, option, t)}
            isChecked={value.includes(option)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...value, option] : value.filter((other) => other !== option))
            }
          />
        ))}
      </ListGroup>
    </Field>
  );
}

function NumberSettings({ control, index }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md" align="flex-start">
        {(['min', 'max'] as const).map((bound) => (
          <Column key={bound} isFlexible>
            <FormTextField
              control={control}
              name={`questions.${index}.${bound}`}
              label={t(`questionnaires.${bound}`)}
              {...SIGNED_NUMBER_PROPS}
            />
          </Column>
        ))}
      </Row>
      <FormTextField
        control={control}
        name={`questions.${index}.unit`}
        label={t('questionnaires.unit')}
        hint={t('questionnaires.rangeHint')}
        autoCapitalize="none"
      />
    </>
  );
}

export function QuestionSettings({ control, index }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const name = `questions.${index}` as const;
  const question = useWatch({ control, name });

  const typeOptions = QUESTION_TYPES.map((value) => ({
    value,
    label: t(`questionnaires.types.${value}`),
  }));
  return (
    <Column gap="lg" padding="md">
      <FormTextField
        control={control}
        name={`${name}.label`}
        label={t('questionnaires.question')}
        placeholder={t('questionnaires.questionExample')}
      />
      <FormField
        control={control}
        name={`${name}.type`}
        render={(field) => (
          <ChoiceGroup label={t('questionnaires.type')} options={typeOptions} {...field} />
        )}
      />
      {question.type === 'number' && <NumberSettings control={control} index={index} />}
      {question.type === 'choice' && (
        <FormTextField
          control={control}
          name={`${name}.optionsText`}
          variant="paragraph"
          label={t('questionnaires.options')}
          hint={t('questionnaires.optionsHint')}
        />
      )}
      <FormField
        control={control}
        name={`${name}.acceptableAnswers`}
        render={(field) => <AcceptableAnswers question={question} {...field} />}
      />
      <FormField
        control={control}
        name={`${name}.required`}
        render={({ value, onChange }) => (
          <ListGroup>
            <CheckboxRow
              title={t('questionnaires.required')}
              isChecked={value}
              onChange={onChange}
            />
          </ListGroup>
        )}
      />
    </Column>
  );
}
