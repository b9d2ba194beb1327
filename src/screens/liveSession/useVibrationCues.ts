import {t} from 'i18next';
import {useEffect} from 'react';
import type {VibrationCue} from '../../adapters/notifications';
import type {AppointmentResponse} from '../../api/generated';
import {useConfirm} from '../../components/ConfirmDialog';
import {useAdapters} from '../../context/AdaptersContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSessionAppointment} from '../../store/selectors';
import {preferencesChanged} from '../../store/slices/preferences';

const FINAL_WARNING_SECONDS = 5 * 60;

type SessionTiming = Partial<
  Pick<
    AppointmentResponse,
    'durationMin' | 'sessionElapsedSec' | 'sessionResumedAt'
  >
>;

function buildCues({
  durationMin = 0,
  sessionElapsedSec = 0,
  sessionResumedAt,
}: SessionTiming): VibrationCue[] {
  if (!sessionResumedAt) {
    return [];
  }
  const durationSeconds = durationMin * 60;
  const getCueTime = (elapsedSeconds: number) =>
    Date.parse(sessionResumedAt) + (elapsedSeconds - sessionElapsedSec) * 1000;
  return [
    {title: t('liveSession.cues.halfway'), at: getCueTime(durationSeconds / 2)},
    {
      title: t('liveSession.cues.fiveMinutesLeft'),
      at: getCueTime(durationSeconds - FINAL_WARNING_SECONDS),
    },
    {title: t('liveSession.cues.end'), at: getCueTime(durationSeconds)},
  ];
}

/** Keeps the scheduled cues in step with the session. They are scheduled, as timers stop in sleep. */
export function useVibrationCues(): void {
  const {notifications, clock} = useAdapters();
  const appointment = useAppSelector(state =>
    state.preferences.vibrationCuesEnabled
      ? selectSessionAppointment(state)
      : undefined,
  );
  const {durationMin, sessionElapsedSec, sessionResumedAt} = appointment ?? {};

  useEffect(() => {
    const cues = buildCues({durationMin, sessionElapsedSec, sessionResumedAt});
    notifications.setVibrationCues(cues.filter(cue => cue.at > clock.getNow()));
  }, [notifications, clock, durationMin, sessionElapsedSec, sessionResumedAt]);
}

/** The cues' setting. Turning it on asks for the notification permission that they need. */
export function useVibrationCuesSetting() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {notifications, links} = useAdapters();
  const isEnabled = useAppSelector(
    state => state.preferences.vibrationCuesEnabled,
  );

  /** Resolves to whether the setting changed. */
  async function setEnabled(vibrationCuesEnabled: boolean): Promise<boolean> {
    if (
      !vibrationCuesEnabled ||
      (await notifications.requestPermission()) === 'granted'
    ) {
      dispatch(preferencesChanged({vibrationCuesEnabled}));
      return true;
    }
    if (
      await confirm({
        title: t('liveSession.cues.settingTitle'),
        message: t('liveSession.cues.needsPermission'),
        confirmLabel: t('liveSession.cues.openSettings'),
      })
    ) {
      await links.openAppSettings();
    }
    return false;
  }

  return {isEnabled, setEnabled};
}
