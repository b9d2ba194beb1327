import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Stack';
import {MAX_PINNED_TEXT_SCALE, Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {useAppSelector} from '../../store/hooks';
import {getVisitIds} from '../../store/queries';
import {selectSessionAppointment} from '../../store/selectors';
import type {Theme} from '../../theme';
import {useSessionClock} from './useSessionClock';

/** Sits above the tab bar while a session runs, and leads back to it. */
export function SessionBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const appointment = useAppSelector(selectSessionAppointment);
  // The tabs stay mounted beneath Live Session, where this clock would tick unseen.
  const isVisible = useIsFocused();
  if (!appointment) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('liveSession.barLabel', {name: appointment.clientName})}
      onPress={() =>
        navigation.navigate('LiveSession', getVisitIds(appointment))
      }
      style={styles.bar}>
      <Icon
        name={appointment.sessionResumedAt ? 'timer-outline' : 'pause'}
        color="onHeader"
      />
      <Stack fill>
        <Text
          variant="label"
          weight="semibold"
          color="onHeader"
          maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
          numberOfLines={1}>
          {appointment.clientName}
        </Text>
      </Stack>
      {isVisible && <ElapsedTime appointment={appointment} />}
      <Icon name="chevron-up" color="onHeader" />
    </Touchable>
  );
}

function ElapsedTime({appointment}: {appointment: AppointmentResponse}) {
  return (
    <Text
      weight="semibold"
      color="onHeader"
      tabular
      maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
      {useSessionClock(appointment).elapsedText}
    </Text>
  );
}

const createStyles = ({colors, spacing, sizes}: Theme) =>
  StyleSheet.create({
    bar: {
      minHeight: sizes.touchTarget + spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.header,
    },
  });
