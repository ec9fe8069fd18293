import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { LinkButton } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { FieldButton } from '@/components/text-field';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { joinParts } from '@/lib/format';

import { type QuestionProps, QuestionSettings } from './question-settings';

interface QuestionEditorProps extends QuestionProps {
  isLast: boolean;
  isExpanded: boolean;
  hasError: boolean;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** One question of the editor: a summary row that expands to its settings. */
export function QuestionEditor({
  control,
  index,
  isLast,
  isExpanded,
  hasError,
  onToggle,
  onMove,
  onRemove,
}: QuestionEditorProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const question = useWatch({ control, name: `questions.${index}` });

  const number = index + 1;
  return (
    <Card isAlert={hasError} testID="question-editor">
      <Row gap="none" justify="flex-end" wraps={hasLargeText}>
        <Column isFlexible={!hasLargeText} style={hasLargeText && styles.fullWidth}>
          <ListRow
            title={`${number}. ${question.label.trim() || t('questionnaires.newQuestion')}`}
            subtitle={joinParts(
              t(`questionnaires.types.${question.type}`),
              !question.required && t('questionnaires.optional'),
            )}
            leading={<Icon name={isExpanded ? 'expand-less' : 'edit'} color="link" />}
            trailing={null}
            onPress={onToggle}
          />
        </Column>
        {index > 0 && (
          <FieldButton
            icon="arrow-upward"
            label={t('questionnaires.moveUp', { number })}
            onPress={() => onMove(index - 1)}
          />
        )}
        {!isLast && (
          <FieldButton
            icon="arrow-downward"
            label={t('questionnaires.moveDown', { number })}
            onPress={() => onMove(index + 1)}
          />
        )}
      </Row>
      {isExpanded && (
        <>
          <Divider bold />
          <QuestionSettings control={control} index={index} />
          <LinkButton icon="delete" label={t('questionnaires.removeQuestion')} onPress={onRemove} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
