import {useWindowDimensions, View} from 'react-native';
import type {AppointmentResponse} from '../../api/generated';
import {ProgressRing} from '../../components/ProgressRing';
import {Text} from '../../components/Text';
import {useSessionClock} from './useSessionClock';

const SHORT_SCREEN_HEIGHT = 700;

export function SessionTimer({
  appointment,
}: {
  appointment: AppointmentResponse;
}) {
  const {progress, elapsedText, statusText} = useSessionClock(appointment);
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 200 : 236;
  return (
    <ProgressRing
      progress={progress}
      size={size}
      strokeWidth={10}
      color="onHeader"
      trackColor="headerTrack">
      <View accessible role="timer">
        <Text
          variant="display"
          color="onHeader"
          align="center"
          tabular
          maxFontSizeMultiplier={1}
          numberOfLines={1}>
          {elapsedText}
        </Text>
        <Text
          variant="label"
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={1.5}>
          {statusText}
        </Text>
      </View>
    </ProgressRing>
  );
}
