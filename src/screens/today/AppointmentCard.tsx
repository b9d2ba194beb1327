import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {AppointmentSummary} from '../../components/AppointmentSummary';
import {Card} from '../../components/Card';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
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
  const styles = useStyles(createStyles);
  const {start, end} = appointment;
  return (
    <Card style={[styles.card, isNext && styles.highlighted]}>
      <AppointmentSummary
        appointment={appointment}
        timeLines={
          showsDate
            ? [formatDayOfMonth(start), formatShortMonth(start)]
            : [formatTime(start), formatTime(end)]
        }
        title={appointment.clientName}
        detail={appointment.serviceName}
      />
      {isNext && <SessionButton appointment={appointment} />}
    </Card>
  );
});

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    card: {padding: spacing.lg - 1, borderWidth: 1, borderColor: colors.card},
    highlighted: {borderColor: colors.primary},
  });
