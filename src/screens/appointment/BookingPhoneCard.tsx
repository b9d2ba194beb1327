import {useTranslation} from 'react-i18next';
import {
  useUpdateAppointmentMutation,
  type AppointmentResponse,
  type BookingPhoneAction,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {getFirstName} from '../../utils/names';
import {formatPhone} from '../../utils/phones';

/** Offers the phone number from an online booking, which differs from the client's stored one. */
export function BookingPhoneCard({
  appointment: {id, clientName},
  phone,
}: {
  appointment: AppointmentResponse;
  phone: string;
}) {
  const {t} = useTranslation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const sendDecision = (bookingPhoneAction: BookingPhoneAction) =>
    updateAppointment({
      appointmentId: id,
      appointmentPatch: {bookingPhoneAction},
    }).unwrap();
  return (
    <Card title={t('appointment.newPhone.title')}>
      <Text variant="label" color="textSecondary">
        {t('appointment.newPhone.message', {
          name: getFirstName(clientName),
          phone: formatPhone(phone),
        })}
      </Text>
      <Row>
        <Button
          fill
          needsConnection
          variant="text"
          label={t('appointment.newPhone.dismiss')}
          onPress={() => sendDecision('dismiss')}
        />
        <Button
          fill
          needsConnection
          variant="secondary"
          label={t('appointment.newPhone.accept')}
          onPress={() => sendDecision('accept')}
        />
      </Row>
    </Card>
  );
}
