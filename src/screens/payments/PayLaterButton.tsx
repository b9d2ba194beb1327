import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {Button} from '../../components/Button';
import {showToast} from '../../components/toasts';
import {useIsOffline} from '../../context/OfflineContext';
import {returnToToday} from '../../navigation/returnToToday';
import type {ScreenProps} from '../../navigation/routes';
import {getVisitIds} from '../../store/queries';

/** Leaves the visit unpaid, and goes on to rebooking unless the phone is offline. */
export function PayLaterButton({
  appointment,
  navigation,
}: {
  appointment: AppointmentResponse;
  navigation: ScreenProps<'TakePayment'>['navigation'];
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  function skipPayment() {
    if (isOffline) {
      showToast(t('payments.take.laterNotice'));
      returnToToday(navigation);
    } else {
      navigation.replace('VisitDone', getVisitIds(appointment));
    }
  }

  return (
    <Button
      variant={isOffline ? 'secondary' : 'text'}
      label={t('payments.take.later')}
      onPress={skipPayment}
    />
  );
}
