import {t} from 'i18next';
import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {Logo} from './Logo';
import {Stack} from './Stack';
import {Text} from './Text';

/** The logo and name above a card, for the screens that come before any practice data. */
export function BrandedScreen({children}: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <Stack gap="lg" style={styles.hero}>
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
    content: {paddingVertical: spacing.xl, paddingHorizontal: spacing.lg},
  });
