import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {
  AppointmentChips,
  LOCATION_ICONS,
} from '../../components/AppointmentChips';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {getVisitIds} from '../../store/queries';
import type {Theme} from '../../theme';
import {isOccupying} from '../../utils/appointments';
import {
  formatDayOfMonth,
  formatShortMonth,
  formatTime,
} from '../../utils/dates';
import {SessionButton} from '../appointment/SessionButton';

interface AppointmentCardProps {
  appointment: AppointmentResponse;
  /** Leads with the date instead of the time. */
  showsDate?: boolean;
  /** Outlines the card and adds the session's button. */
  isNext?: boolean;
}

export const AppointmentCard = memo(function MemoizedAppointmentCard({
  appointment,
  showsDate,
  isNext,
}: AppointmentCardProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {start, end} = appointment;
  const color = isOccupying(appointment) ? 'text' : 'textSecondary';
  return (
    <Card style={[styles.card, isNext && styles.highlighted]}>
      <Touchable
        onPress={() =>
          navigation.navigate('AppointmentDetail', getVisitIds(appointment))
        }
        style={styles.summary}>
        <View style={styles.time}>
          <Text weight="semibold" color={color} tabular>
            {showsDate ? formatDayOfMonth(start) : formatTime(start)}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            {showsDate ? formatShortMonth(start) : formatTime(end)}
          </Text>
        </View>
        <Stack fill gap="sm">
          <View>
            <Text weight="semibold" color={color}>
              {appointment.clientName}
            </Text>
            <Text variant="label" color="textSecondary">
              {appointment.serviceName} ·{' '}
              <Icon name={LOCATION_ICONS[appointment.locationType]} size={15} />
              {`\u00a0${appointment.locationName}`}
            </Text>
          </View>
          <AppointmentChips appointment={appointment} />
        </Stack>
      </Touchable>
      {isNext && <SessionButton appointment={appointment} />}
    </Card>
  );
});

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    card: {padding: spacing.lg - 1, borderWidth: 1, borderColor: colors.card},
    highlighted: {borderColor: colors.primary},
    summary: {flexDirection: 'row', gap: spacing.md},
    time: {
      minWidth: 60,
      paddingRight: spacing.sm,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
