import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout';
import { Text } from '@/components/text';

import type { Figure } from './figures';

/** A figure and its note, in a card of full width. */
export function FigureValue({ value, note }: Pick<Figure, 'value' | 'note'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      {value === null ? (
        <Text variant="cardTitle" color="secondaryText">
          {t('indicators.noData')}
        </Text>
      ) : (
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      <Text variant="secondary">{note}</Text>
    </Column>
  );
}
