import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {StyleSheet} from 'react-native';
import type {EventResponse, EventType} from '../../api/generated';
import {ListCard} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {useNow} from '../../context/useNow';
import {formatEventDetail, formatEventTitle} from '../../push/eventContent';
import {TONES, type Theme, type Tone} from '../../theme';
import {countDaysBetween, formatDayMonth, formatTime} from '../../utils/dates';

const APPEARANCES: Record<EventType, {icon: IconName; tone: Tone}> = {
  booking_created: {icon: 'calendar-plus-outline', tone: 'primary'},
  booking_moved: {icon: 'calendar-clock-outline', tone: 'warning'},
  booking_cancelled: {icon: 'calendar-remove-outline', tone: 'error'},
  intake_completed: {icon: 'clipboard-check-outline', tone: 'success'},
};

export function EventCard({events}: {events: EventResponse[]}) {
  const now = useNow();
  return (
    <ListCard>
      {events.map(event => (
        <EventRow key={event.id} event={event} now={now} />
      ))}
    </ListCard>
  );
}

function EventRow({event, now}: {event: EventResponse; now: number}) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {clientId, appointmentId, intakeFormId} = event;
  const {icon, tone} = APPEARANCES[event.type];

  function openEvent() {
    if (intakeFormId) {
      navigation.navigate('IntakeForm', {clientId, intakeFormId});
    } else if (appointmentId) {
      navigation.navigate('AppointmentDetail', {clientId, appointmentId});
    }
  }

  return (
    <Touchable onPress={openEvent} style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <Stack fill gap="none">
        <Row>
          <Text
            variant="caption"
            weight="semibold"
            color={TONES[tone].foreground}
            style={styles.title}>
            {formatEventTitle(event)}
          </Text>
          <Text variant="caption" color="textSecondary" tabular>
            {formatReceivedTime(event.createdAt, now)}
          </Text>
        </Row>
        <Text weight="semibold">{event.clientName}</Text>
        <Text variant="label" color="textSecondary">
          {formatEventDetail(event)}
        </Text>
      </Stack>
    </Touchable>
  );
}

function formatReceivedTime(createdAt: string, now: number): string {
  const dayCount = countDaysBetween(createdAt, now);
  if (dayCount <= 0) {
    return formatTime(createdAt);
  }
  return dayCount === 1
    ? t('notifications.yesterday')
    : formatDayMonth(createdAt);
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    title: {flex: 1},
  });
