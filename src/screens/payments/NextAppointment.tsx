import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import {useNow} from '../../context/useNow';
import {useAppSelector} from '../../store/hooks';
import {selectAppointments} from '../../store/selectors';
import type {Theme} from '../../theme';
import {formatTime, getLocalDate} from '../../utils/dates';

export function NextAppointment({
  currentAppointmentId,
}: {
  currentAppointmentId: string;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const now = useNow();
  const nextAppointment = useAppSelector(selectAppointments).find(
    ({id, status, start, end}) =>
      id !== currentAppointmentId &&
      status === 'booked' &&
      Date.parse(end) > now &&
      getLocalDate(start) === getLocalDate(now),
  );
  return (
    <Row style={styles.row}>
      <Icon name="coffee-outline" size={20} />
      <Text variant="label" color="textSecondary" style={styles.text}>
        {nextAppointment
          ? t('payments.done.nextAppointment', {
              time: formatTime(nextAppointment.start),
            })
          : t('payments.done.noMoreAppointments')}
      </Text>
    </Row>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {justifyContent: 'center', padding: spacing.md},
    text: {flexShrink: 1},
  });
