import {useCallback, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {useAdapters} from '../../context/AdaptersContext';
import {getElapsedSeconds} from '../../utils/appointments';

// Twice a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 500;

/** The session's timer. It re-renders only its caller, when the displayed second changes. */
export function useSessionClock(appointment: AppointmentResponse) {
  const {t} = useTranslation();
  const {clock} = useAdapters();
  const isPaused = appointment.sessionResumedAt === null;
  const subscribeToTicks = useCallback(
    (onTick: () => void) => clock.startTicker(TICK_INTERVAL_MS, onTick),
    [clock],
  );
  const elapsedSeconds = useSyncExternalStore(subscribeToTicks, () =>
    getElapsedSeconds(appointment, clock.getNow()),
  );
  const minutesLeft = Math.ceil(appointment.durationMin - elapsedSeconds / 60);

  function describeRemainingTime() {
    if (minutesLeft === 0) {
      return t('liveSession.timeUp');
    }
    return t(
      minutesLeft > 0 ? 'liveSession.minutesLeft' : 'liveSession.minutesOver',
      {count: Math.abs(minutesLeft)},
    );
  }

  return {
    progress: elapsedSeconds / (appointment.durationMin * 60),
    isOverTime: !isPaused && minutesLeft <= 0,
    elapsedText: formatElapsedTime(elapsedSeconds),
    statusText: isPaused ? t('liveSession.paused') : describeRemainingTime(),
  };
}

/** Minutes and seconds, such as "04:07" or "75:00", since sessions are booked in minutes. */
function formatElapsedTime(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
