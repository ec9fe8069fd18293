import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  MAX_FONT_SCALES,
  OUTLINE_WIDTH,
  SPACING,
  TOUCH_TARGET,
} from '@/constants/tokens';
import { DetailPaneContext } from '@/contexts/detail-pane';
import { PaneWidthContext } from '@/contexts/pane-width';
import { useIsExtraWideLayout } from '@/hooks/use-is-extra-wide-layout';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ScreenFooter } from './screen-footer';
import { ScreenTitle } from './screen-title';
import { SyncRefreshControl } from './sync-refresh-control';
import { Text } from './text';

/** In a shorter window, a footer above the keyboard would leave no room for the focused field. */
const MIN_HEIGHT_FOR_STICKY_FOOTER = 480;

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
  /** Pinned at the bottom and, under a `scroll` body, above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` leaves both to them, as a list needs. */
  body?: 'scroll' | 'fill';
  /** Adds pull to refresh to a `scroll` body. */
  isRefreshable?: boolean;
  /** Uses the whole width of a tablet, rather than a centred column. */
  isFullWidth?: boolean;
  /** Keeps the footer above the keyboard, whatever the body and the window's height. */
  hasFieldInFooter?: boolean;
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
        {!!title && <ScreenTitle title={title} isSmall={!isInTab || isInPane} />}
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
  hasFieldInFooter = false,
  // Named one by one, because a rest object would be new each time, and render the header again.
  title,
  overline,
  name,
  code,
  actions,
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isInTab = useIsInTab();
  const isWide = useIsWideLayout();
  const isExtraWide = useIsExtraWideLayout();
  const isInPane = use(PaneWidthContext) !== null;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const isAboveTabBar = isInTab && !isWide;
  const isFooterSticky =
    hasFieldInFooter ||
    (body === 'scroll' && !isAboveTabBar && frame.height >= MIN_HEIGHT_FOR_STICKY_FOOTER);
  const bottomInset = isAboveTabBar || footer ? 0 : insets.bottom;
  const columnStyle = !isFullWidth && !isInPane && styles.column;
  return (
    <View style={[styles.fill, { backgroundColor: palette.background, paddingTop: insets.top }]}>
      <View
        style={[styles.headerBar, { borderColor: isScrolled ? palette.divider : 'transparent' }]}
      >
        <View style={columnStyle}>
          <ScreenHeader
            title={title}
            overline={overline}
            name={name}
            code={code}
            actions={actions}
          />
        </View>
      </View>
      {body === 'fill' ? (
        <View style={[styles.fill, columnStyle, { paddingBottom: bottomInset }]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={(isFooterSticky ? footerHeight : 0) + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            columnStyle,
            { paddingBottom: SPACING.xxl + bottomInset },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <ScreenFooter
          isAboveTabBar={isAboveTabBar}
          isSticky={isFooterSticky}
          columnStyle={isFullWidth && isExtraWide && !isInPane ? styles.sideColumn : columnStyle}
          height={footerHeight}
          onHeightChange={setFooterHeight}
        >
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  // Lines up with the side column of `SideBySide`.
  sideColumn: { width: '43.6%', alignSelf: 'flex-end' },
  headerBar: { borderBottomWidth: OUTLINE_WIDTH },
  header: {
    minHeight: TOUCH_TARGET + SPACING.lg + SPACING.md - OUTLINE_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md - OUTLINE_WIDTH,
  },
  titleAfterButton: { marginLeft: SPACING.xs },
  code: { fontSize: 15 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
