import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {OfflineBanner} from './OfflineBanner';
import {Row} from './Stack';
import {useRefreshControl} from './useRefreshControl';

export const FLOATING_BUTTON_CLEARANCE = 88;

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** A card that overlaps the header's rounded lower edge. */
  heroCard?: ReactNode;
  /** The primary action, pinned above the keyboard. Give each button `fill`. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Enables pull-to-refresh. */
  onRefresh?(): unknown;
  /** False for a screen that has its own list. It then places `OfflineBanner` itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  heroCard,
  footer,
  floatingButton,
  onRefresh,
  scrolls = true,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View
      style={[
        styles.screen,
        !!footer && styles.screenWithFooter,
        {paddingBottom: bottomInset},
      ]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, {paddingTop: insets.top}]}>{header}</View>
        <View style={styles.body}>
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.content,
                !!heroCard && styles.heroContent,
                !!floatingButton && styles.floatingButtonClearance,
              ]}>
              {heroCard && <View style={styles.heroBackdrop} />}
              {heroCard}
              <OfflineBanner />
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {floatingButton && (
            <View style={styles.floatingButton}>{floatingButton}</View>
          )}
        </View>
        {footer && (
          <Row gap="md" style={styles.footer}>
            {footer}
          </Row>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    screenWithFooter: {backgroundColor: colors.card},
    fill: {flex: 1},
    header: {backgroundColor: colors.header},
    body: {flex: 1, backgroundColor: colors.background},
    content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
    heroContent: {paddingTop: 0},
    heroBackdrop: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: 64,
      borderBottomLeftRadius: radii.header,
      borderBottomRightRadius: radii.header,
      backgroundColor: colors.header,
    },
    floatingButtonClearance: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
    floatingButton: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
    },
    footer: {
      alignItems: 'stretch',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
