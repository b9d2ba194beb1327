import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {AppointmentResponse} from '../api/generated';
import {useStyles} from '../context/ThemeContext';
import {getVisitIds} from '../store/queries';
import type {Theme} from '../theme';
import {isOccupying} from '../utils/appointments';
import {AppointmentChips, LOCATION_ICONS} from './AppointmentChips';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface AppointmentSummaryProps {
  appointment: AppointmentResponse;
  /** The two lines of the left column: a start and an end time, or a day and a month. */
  timeLines: [string, string];
  title: string;
  /** Precedes the location. */
  detail: string;
}

/** The content of an appointment's card. A press opens the appointment. */
export function AppointmentSummary({
  appointment,
  timeLines,
  title,
  detail,
}: AppointmentSummaryProps) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const color = isOccupying(appointment) ? 'text' : 'textSecondary';
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('AppointmentDetail', getVisitIds(appointment))
      }
      style={styles.summary}>
      <View style={styles.time}>
        <Text weight="semibold" color={color} tabular>
          {timeLines[0]}
        </Text>
        <Text variant="caption" color="textSecondary" tabular>
          {timeLines[1]}
        </Text>
      </View>
      <Stack fill gap="sm">
        <View>
          <Text weight="semibold" color={color}>
            {title}
          </Text>
          <Text variant="label" color="textSecondary">
            {`${detail} · `}
            <Icon name={LOCATION_ICONS[appointment.locationType]} size={15} />
            {`\u00a0${appointment.locationName}`}
          </Text>
        </View>
        <AppointmentChips appointment={appointment} />
      </Stack>
    </Touchable>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    // The margin and padding extend the touch target to the card's edges.
    summary: {
      flexDirection: 'row',
      gap: spacing.md,
      margin: -spacing.md,
      padding: spacing.md,
    },
    time: {
      minWidth: 68,
      paddingRight: spacing.sm,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
