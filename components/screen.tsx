import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  MAX_FONT_SCALES,
  OUTLINE_WIDTH,
  SPACING,
  TOUCH_TARGET,
} from '@/constants/tokens';
import { DetailPaneContext } from '@/contexts/detail-pane';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ScreenTitle } from './screen-title';
import { SyncRefreshControl } from './sync-refresh-control';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  /** Small text above the title. */
  overline?: string;
  /** Text that a user wrote, shown without capitals instead of a title. */
  name?: string;
  /** A record's code, shown in monospace instead of a title. */
  code?: string;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
}

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned at the bottom, and above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` leaves both to them, as a list needs. */
  body?: 'scroll' | 'fill';
  /** Adds pull to refresh to a `scroll` body. */
  isRefreshable?: boolean;
  /** Lets a `scroll` body use the whole width of a tablet. */
  isFullWidth?: boolean;
}

function useIsInTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

function ScreenHeader({ title, overline, name, code, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInTab = useIsInTab();
  const isInPane = use(DetailPaneContext) !== null;

  const hasBackButton = !isInTab && !isInPane;
  return (
    <Row style={styles.header}>
      {hasBackButton && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column gap="none" isFlexible style={hasBackButton && styles.titleAfterButton}>
        {!!overline && (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
            {overline}
          </Text>
        )}
        {!!title && <ScreenTitle title={title} isSmall={hasBackButton} />}
        {!!name && (
          <Text
            variant="cardTitle"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}
          >
            {name}
          </Text>
        )}
        {!!code && (
          <Text
            variant="code"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}
            style={styles.code}
          >
            {code}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

export function Screen({
  children,
  footer,
  body = 'scroll',
  isRefreshable = false,
  isFullWidth = false,
  ...headerProps
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isInTab = useIsInTab();
  const isWide = useIsWideLayout();
  const [footerHeight, setFooterHeight] = useState(0);

  const isAboveTabBar = isInTab && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const footerStyle = isAboveTabBar
    ? [styles.footerAboveTabBar, { borderColor: palette.divider }]
    : [styles.footer, { backgroundColor: palette.surface, borderColor: palette.outline }];
  return (
    <View style={[styles.fill, { backgroundColor: palette.background, paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {body === 'fill' ? (
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            isFullWidth && styles.fullWidth,
            { paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView enabled={!isAboveTabBar} offset={{ opened: bottomInset }}>
          <View
            style={[footerStyle, { paddingBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.footerContent}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: TOUCH_TARGET + SPACING.lg + SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  titleAfterButton: { marginLeft: SPACING.xs },
  code: { fontSize: 15 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  fullWidth: { maxWidth: '100%' },
  footer: { borderTopWidth: OUTLINE_WIDTH },
  // The raised Scan tab reaches into this margin.
  footerAboveTabBar: { marginBottom: SPACING.sm, borderTopWidth: OUTLINE_WIDTH },
  footerContent: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
