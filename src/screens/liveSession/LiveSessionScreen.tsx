import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {Row, Stack} from '../../components/Stack';
import {MAX_PINNED_TEXT_SCALE, Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {useVisit, type Visit} from '../../store/queries';
import {recordSessionAction} from '../../store/sessionActions';
import type {Theme} from '../../theme';
import {VisitAlerts} from '../appointment/VisitAlerts';
import {JotField} from './JotField';
import {LastTimeCard} from './LastTimeCard';
import {SessionTimer} from './SessionTimer';
import {VibrationCuesButton} from './VibrationCueControls';

export function LiveSessionScreen({
  route,
  navigation,
}: ScreenProps<'LiveSession'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const visitQuery = useVisit(route.params);
  const appointment = visitQuery.data?.appointment;
  const runningAppointment =
    appointment?.status === 'in_session' ? appointment : undefined;

  function completeSession(completedAppointment: AppointmentResponse) {
    dispatch(recordSessionAction('complete', completedAppointment));
    navigation.replace('SoapNote', route.params);
  }

  return (
    <Screen
      header={<SessionHeader appointment={appointment} />}
      heroCard={
        runningAppointment && <TimerPanel appointment={runningAppointment} />
      }
      footer={
        runningAppointment && (
          <Button
            fill
            icon="check"
            label={t('liveSession.complete')}
            onPress={() => completeSession(runningAppointment)}
          />
        )
      }>
      <QueryState query={visitQuery}>
        {visit =>
          runningAppointment ? (
            <SessionDetails visit={visit} />
          ) : (
            <EmptyState
              icon="timer-off-outline"
              title={t('liveSession.ended.title')}>
              <Button
                label={t('liveSession.ended.viewAppointment')}
                onPress={() =>
                  navigation.replace('AppointmentDetail', route.params)
                }
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function SessionHeader({appointment}: {appointment?: AppointmentResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t('liveSession.minimise')}
        color="onHeader"
        onPress={() => navigation.goBack()}
      />
      <Stack fill gap="none">
        {appointment && (
          <>
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              align="center"
              maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
              numberOfLines={2}>
              {appointment.clientName}
            </Text>
            <Text
              variant="caption"
              color="onHeader"
              align="center"
              maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
              numberOfLines={2}>
              {t('liveSession.summary', {
                service: appointment.serviceName,
                duration: appointment.durationMin,
              })}
            </Text>
          </>
        )}
      </Stack>
      <VibrationCuesButton />
    </Row>
  );
}

function TimerPanel({appointment}: {appointment: AppointmentResponse}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const actionType = appointment.sessionResumedAt ? 'pause' : 'resume';
  return (
    <Stack gap="lg" style={styles.timerPanel}>
      <SessionTimer appointment={appointment} />
      <Button
        variant="onHeader"
        icon={actionType === 'pause' ? 'pause' : 'play'}
        label={t(`liveSession.${actionType}`)}
        onPress={() => dispatch(recordSessionAction(actionType, appointment))}
      />
      <Stack style={styles.panelEdge} />
    </Stack>
  );
}

function SessionDetails({visit}: {visit: Visit}) {
  const {t} = useTranslation();
  const preferences = visit.record?.client.preferences;
  return (
    <>
      <VisitAlerts visit={visit} />
      {visit.appointment.intakeState !== 'done' && (
        <Banner
          tone="warning"
          icon="clipboard-text-outline"
          title={t('liveSession.noIntake.title')}
          message={t('liveSession.noIntake.message')}
        />
      )}
      <LastTimeCard visit={visit} />
      <JotField visit={visit} />
      {!!preferences && (
        <Card title={t('liveSession.preferences')}>
          <Text variant="label" color="textSecondary">
            {preferences}
          </Text>
        </Card>
      )}
    </>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    header: {padding: spacing.sm},
    timerPanel: {
      alignItems: 'center',
      marginHorizontal: -spacing.lg,
      marginBottom: -spacing.xl + spacing.xs,
      paddingTop: spacing.sm,
      backgroundColor: colors.header,
    },
    panelEdge: {
      alignSelf: 'stretch',
      height: spacing.xl,
      marginTop: spacing.xs,
      borderTopLeftRadius: spacing.xl,
      borderTopRightRadius: spacing.xl,
      backgroundColor: colors.background,
    },
  });
