import type {AppointmentResponse} from '../../../api/generated';
import {AppointmentSummary} from '../../../components/AppointmentSummary';
import {Card} from '../../../components/Card';
import {
  formatDayOfMonth,
  formatMonthAndYear,
  formatShortWeekday,
  formatTime,
} from '../../../utils/dates';

export function VisitCard({appointment}: {appointment: AppointmentResponse}) {
  const {start, serviceName} = appointment;
  return (
    <Card>
      <AppointmentSummary
        appointment={appointment}
        timeLines={[formatDayOfMonth(start), formatMonthAndYear(start)]}
        title={serviceName}
        detail={`${formatShortWeekday(start)} ${formatTime(start)}`}
      />
    </Card>
  );
}
