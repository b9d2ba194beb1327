import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {AppointmentResponse} from '../../../api/generated';
import {
  AppointmentChips,
  LOCATION_ICONS,
} from '../../../components/AppointmentChips';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Stack} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {getVisitIds} from '../../../store/queries';
import type {Theme} from '../../../theme';
import {
  formatDayOfMonth,
  formatMonthAndYear,
  formatShortWeekday,
  formatTime,
} from '../../../utils/dates';

export function VisitCard({appointment}: {appointment: AppointmentResponse}) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {start, serviceName, locationName, locationType} = appointment;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('AppointmentDetail', getVisitIds(appointment))
      }>
      <Card style={styles.card}>
        <Stack gap="none" style={styles.date}>
          <Text tabular variant="title">
            {formatDayOfMonth(start)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatMonthAndYear(start)}
          </Text>
        </Stack>
        <Stack fill gap="sm">
          <Stack gap="none">
            <Text weight="semibold">{serviceName}</Text>
            <Text variant="label" color="textSecondary">
              {`${formatShortWeekday(start)} ${formatTime(start)} · `}
              <Icon name={LOCATION_ICONS[locationType]} size={14} />
              {` ${locationName}`}
            </Text>
          </Stack>
          <AppointmentChips appointment={appointment} />
        </Stack>
      </Card>
    </Touchable>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    card: {flexDirection: 'row'},
    date: {
      minWidth: 70,
      paddingRight: spacing.sm,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
