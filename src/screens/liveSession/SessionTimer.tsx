import {StyleSheet, View} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {ProgressRing} from '../../components/ProgressRing';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useIsShortScreen} from '../../context/useIsShortScreen';
import {useSessionClock} from './useSessionClock';

/** The longest time that fits inside the ring at the display size. */
const MAX_DISPLAY_LENGTH = '99:59'.length;

export function SessionTimer({
  appointment,
}: {
  appointment: AppointmentResponse;
}) {
  const {progress, isOverTime, elapsedText, statusText} =
    useSessionClock(appointment);
  const size = useIsShortScreen() ? 200 : 236;
  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={10}
      color="onHeader"
      trackColor="headerTrack">
      <View accessible role="timer" style={styles.timer}>
        <Text
          variant={
            elapsedText.length > MAX_DISPLAY_LENGTH ? 'headline' : 'display'
          }
          color="onHeader"
          align="center"
          tabular
          maxFontSizeMultiplier={1}
          numberOfLines={1}>
          {elapsedText}
        </Text>
        {isOverTime ? (
          <StatusChip
            tone="warning"
            icon="timer-alert-outline"
            label={statusText}
          />
        ) : (
          <Text
            variant="label"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={1.5}>
            {statusText}
          </Text>
        )}
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({timer: {alignItems: 'center'}});
