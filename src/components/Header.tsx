import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {IconButton} from './IconButton';
import {Row, Stack} from './Stack';
import {MAX_PINNED_TEXT_SCALE, Text} from './Text';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Shown at the right, in the `onHeader` colour. */
  actions?: ReactNode;
}

/** The header of a pushed screen. Its children go below the title row. */
export function Header({title, subtitle, actions, children}: HeaderProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm" style={styles.header}>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          color="onHeader"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        <Stack fill gap="none">
          {!!title && (
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
              color="onHeader"
              numberOfLines={2}>
              {title}
            </Text>
          )}
          {!!subtitle && (
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
              color="onHeader"
              numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

/** The header of a tab's first screen. The subtitle goes above the large title. */
export function TabHeader({title, subtitle, actions, children}: HeaderProps) {
  const styles = useStyles(createStyles);
  return (
    <Stack style={[styles.header, styles.tabHeader]}>
      <Row>
        <Stack fill gap="none">
          {!!subtitle && (
            <Text
              variant="label"
              color="onHeader"
              maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
              {subtitle}
            </Text>
          )}
          <Text
            role="heading"
            variant="headline"
            color="onHeader"
            numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    header: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
    tabHeader: {paddingTop: spacing.md, paddingBottom: spacing.lg},
    backButton: {marginLeft: -spacing.md},
  });
