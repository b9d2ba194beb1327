import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {useLatestEvents} from './useLatestEvents';

const MAX_BADGE_COUNT = 9;

export function BellButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const count = useLatestEvents().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          count > 0
            ? t('notifications.bellWithUnread', {count})
            : t('notifications.title')
        }
        color="onHeader"
        backgroundColor="headerControl"
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color="header"
            maxFontSizeMultiplier={1.2}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      minWidth: 20,
      minHeight: 20,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.onHeader,
      pointerEvents: 'none',
    },
  });
