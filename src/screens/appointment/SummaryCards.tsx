import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {
  AppointmentChips,
  LOCATION_ICONS,
} from '../../components/AppointmentChips';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Avatar} from '../../components/IconCircle';
import {DetailRow} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toasts';
import {Touchable} from '../../components/Touchable';
import {useAdapters} from '../../context/AdaptersContext';
import {getTravelMinutes} from '../../utils/appointments';
import {formatDuration, formatTime} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

export function ClientCard({appointment}: {appointment: AppointmentResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, clientName} = appointment;
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('ClientDetail', {clientId})}>
        <Row gap="md">
          <Avatar name={clientName} size={52} />
          <Stack fill gap="none">
            <Text variant="title">{clientName}</Text>
            <Text variant="label" color="textSecondary">
              {t('appointment.viewRecord')}
            </Text>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      <AppointmentChips appointment={appointment} />
    </Card>
  );
}

export function BookingCard({appointment}: {appointment: AppointmentResponse}) {
  const {t} = useTranslation();
  const travelMinutes = getTravelMinutes(appointment);
  const isAway = appointment.locationType !== 'clinic';
  const sessionMinutes = Math.round(appointment.sessionElapsedSec / 60);
  const timeDetails = [
    appointment.status === 'completed' &&
      sessionMinutes > 0 &&
      t('appointment.sessionLength', {
        duration: formatDuration(sessionMinutes),
      }),
    appointment.source === 'booking_page' && t('appointment.bookedOnline'),
    appointment.limitOverride && t('appointment.outsideLimits'),
  ];
  return (
    <Card>
      <Fact
        icon="clock-outline"
        title={t('appointment.timeRange', {
          start: formatTime(appointment.start),
          end: formatTime(appointment.end),
        })}
        detail={timeDetails.filter(Boolean).join(' · ')}
      />
      <Fact
        icon="spa-outline"
        title={appointment.serviceName}
        detail={t('appointment.serviceSummary', {
          duration: appointment.durationMin,
          price: formatMoney(appointment.pricePence),
        })}
      />
      <Fact
        icon={LOCATION_ICONS[appointment.locationType]}
        title={appointment.locationName}
        detail={
          travelMinutes > 0
            ? t('appointment.travelEachWay', {minutes: travelMinutes})
            : null
        }
      />
      {(isAway || !!appointment.note) && <Divider />}
      {isAway && <VisitAddress appointment={appointment} />}
      <DetailRow
        label={t('appointment.bookingNote')}
        value={appointment.note}
      />
    </Card>
  );
}

function VisitAddress({
  appointment: {address, accessNotes},
}: {
  appointment: AppointmentResponse;
}) {
  const {t} = useTranslation();
  const {clipboard} = useAdapters();

  function copyAddress(text: string) {
    clipboard.copyText(text);
    showToast(t('appointment.addressCopied'));
  }

  return (
    <>
      <DetailRow
        label={t('appointment.address')}
        value={address ?? t('appointment.noAddress')}
      />
      <DetailRow label={t('appointment.accessNotes')} value={accessNotes} />
      {!!address && (
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('appointment.copyAddress')}
          onPress={() => copyAddress(address)}
        />
      )}
    </>
  );
}

function Fact({
  icon,
  title,
  detail,
}: {
  icon: IconName;
  title: string;
  detail: string | null;
}) {
  return (
    <Row gap="md">
      <Icon name={icon} color="primary" />
      <Stack fill gap="none">
        <Text weight="semibold">{title}</Text>
        {!!detail && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
