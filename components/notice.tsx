import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { usePalette } from '@/hooks/use-palette';

import { AsideLayout } from './aside-layout';
import { type ButtonProps, LinkButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Calm information, such as why a record is read-only. */
export function Notice({ message, icon = 'info', action }: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <Row style={[styles.notice, { backgroundColor: palette.tint, borderColor: palette.outline }]}>
      <Icon name={icon} size={22} />
      <AsideLayout aside={action && <LinkButton {...action} />}>
        <Text variant="secondary" color="text" style={styles.message}>
          {message}
        </Text>
      </AsideLayout>
    </Row>
  );
}

/** An inline error. It renders nothing without a message. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="assertive">
      <Icon name="error" size={18} color="error" />
      <Text variant="secondary" color="error" isFlexible>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
  message: { paddingVertical: SPACING.sm },
});
