import {t} from 'i18next';
import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../context/ThemeContext';
import {useIsShortScreen} from '../context/useIsShortScreen';
import type {Theme} from '../theme';
import {Logo} from './Logo';
import {Stack} from './Stack';
import {Text} from './Text';

/** The logo and name above a card, for the screens that come before any practice data. */
export function BrandedScreen({children}: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <Stack
          gap="lg"
          style={[styles.hero, isShortScreen && styles.shortHero]}>
          <Logo />
          <Stack gap="xs">
            <Text role="heading" variant="headline" color="onHeader">
              {t('common.appName')}
            </Text>
            <Text color="onHeader">{t('signIn.tagline')}</Text>
          </Stack>
        </Stack>
        <Stack style={styles.content}>{children}</Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    statusBar: {backgroundColor: colors.header},
    hero: {
      paddingTop: 64,
      paddingBottom: 44,
      paddingHorizontal: 28,
      borderBottomRightRadius: 120,
      backgroundColor: colors.header,
    },
    shortHero: {paddingTop: spacing.xl, paddingBottom: spacing.xl},
    content: {paddingVertical: spacing.xl, paddingHorizontal: spacing.lg},
  });
