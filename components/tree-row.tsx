import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/data/icons';

import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { ListRow, type ListRowProps } from './list-row';
import { FieldButton } from './text-field';

interface TreeRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress' | 'children'> {
  /** Shown on a leaf, in place of the expand button. */
  icon: IconName;
  /** Null for a leaf. */
  isExpanded: boolean | null;
  onToggle: () => void;
  isSelected?: boolean;
}

/** A node of a tree: its button expands it, and the rest of the card opens its record. */
export function TreeRow({
  icon,
  isExpanded,
  onToggle,
  isSelected,
  ...rowProps
}: TreeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isSelected={isSelected}>
      <Row gap="none">
        <View style={styles.leading}>
          {isExpanded === null ? (
            <Icon name={icon} color="link" />
          ) : (
            <FieldButton
              icon={isExpanded ? 'indeterminate-check-box' : 'add-box'}
              label={t(isExpanded ? 'locations.tree.collapse' : 'locations.tree.expand', {
                name: rowProps.title,
              })}
              onPress={onToggle}
            />
          )}
        </View>
        <Column isFlexible>
          <ListRow {...rowProps} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row's own padding overlaps the empty edge of the touch target.
  leading: { width: TOUCH_TARGET, alignItems: 'center', marginRight: -SPACING.md, zIndex: 1 },
});
