import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/data/icons';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Card, CardBand } from './card';
import { Column } from './layout';
import { Text } from './text';

interface FormPreviewProps {
  icon: IconName;
  /** The kind of record. */
  label: string;
  code?: string;
  name: string;
  /** Shown while `name` is blank. It defaults to "No name yet". */
  namePlaceholder?: string;
  subtitle: string;
}

/** The record that a form will save, updated as the user types. It only repeats the fields. */
export function FormPreview({
  name,
  namePlaceholder,
  subtitle,
  code,
  ...bandProps
}: FormPreviewProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  // Its lines would be cut short, and the fields need the room.
  if (hasLargeText) return null;
  const hasName = name.trim() !== '';
  return (
    <View aria-hidden>
      <Card tone="blue">
        <CardBand tone="blue" code={code || undefined} {...bandProps} />
        <Column gap="xs" padding="md">
          {/* One line each, so that the field below does not move while the user types in it. */}
          <Text variant="heading" color={hasName ? 'text' : 'secondaryText'} numberOfLines={1}>
            {hasName ? name : (namePlaceholder ?? t('common.unnamed'))}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Card>
    </View>
  );
}
