import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {
  Animated,
  PanResponder,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const CAPTURE_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const ENTRY_OFFSET = 80;
const ENTRY_MS = 160;

interface SwipeAreaProps extends PropsWithChildren {
  /** `direction` is 1 for a swipe to the left, which means later, and -1 for earlier. */
  onSwipe(direction: number): void;
  style?: StyleProp<ViewStyle>;
}

/** Follows a horizontal drag, and leaves taps and vertical drags to its children and parent. */
export function SwipeArea({onSwipe, style, children}: SwipeAreaProps) {
  const onSwipeRef = useRef(onSwipe);
  useEffect(() => {
    onSwipeRef.current = onSwipe;
  });
  const [offset] = useState(() => new Animated.Value(0));
  const [responder] = useState(() => {
    const resetOffset = () =>
      Animated.timing(offset, {
        toValue: 0,
        duration: ENTRY_MS,
        useNativeDriver: true,
      }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, {dx, dy}) =>
        Math.abs(dx) > Math.max(CAPTURE_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderMove: (_event, {dx}) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (_event, {dx}) => {
        if (Math.abs(dx) > SWIPE_DISTANCE) {
          const direction = -Math.sign(dx);
          onSwipeRef.current(direction);
          offset.setValue(direction * ENTRY_OFFSET);
        }
        resetOffset();
      },
    });
  });
  return (
    <Animated.View
      {...responder.panHandlers}
      style={[style, {transform: [{translateX: offset}]}]}>
      {children}
    </Animated.View>
  );
}
