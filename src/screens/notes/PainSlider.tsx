import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';

const MAX_SCORE = 10;
const SCORES = Array.from({length: MAX_SCORE + 1}, (_, score) => score);
const DRAG_THRESHOLD = 8;
const THUMB_SIZE = 32;
const TRACK_HEIGHT = 26;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface PainSliderProps {
  label: string;
  score: number | null;
  onChange(score: number): void;
}

/** A tap or a sideways drag sets the score. A scroll that starts on it sets nothing. */
export function PainSlider({label, score, onChange}: PainSliderProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const width = useRef(0);
  const gesture = useRef({left: 0, startX: 0, startY: 0, isDragging: false});
  const changeScore = (newScore: number) =>
    onChange(Math.min(Math.max(newScore, 0), MAX_SCORE));
  const selectScoreAt = (pageX: number) =>
    changeScore(
      Math.floor(
        ((pageX - gesture.current.left) / width.current) * SCORES.length,
      ),
    );

  function startGesture({
    nativeEvent: {pageX, pageY, locationX},
  }: GestureResponderEvent) {
    gesture.current = {
      left: pageX - locationX,
      startX: pageX,
      startY: pageY,
      isDragging: false,
    };
  }

  function moveGesture({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    const {startX, startY} = gesture.current;
    gesture.current.isDragging ||=
      Math.abs(pageX - startX) >
      Math.max(DRAG_THRESHOLD, Math.abs(pageY - startY));
    if (gesture.current.isDragging) {
      selectScoreAt(pageX);
    }
  }

  function endGesture({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    if (Math.abs(pageY - gesture.current.startY) <= DRAG_THRESHOLD) {
      selectScoreAt(pageX);
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_SCORE}
      aria-valuenow={score ?? 0}
      aria-valuetext={
        score === null
          ? t('notes.pain.notRecorded')
          : t('notes.pain.score', {score})
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        changeScore(
          (score ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      onLayout={({nativeEvent}) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderMove={moveGesture}
      onResponderRelease={endGesture}
      onResponderTerminationRequest={() => !gesture.current.isDragging}
      style={styles.slider}>
      <View style={styles.track}>
        {SCORES.map(step => {
          const isFilled = score !== null && step <= score;
          return (
            <View
              key={step}
              style={[
                styles.step,
                isFilled && styles.filled,
                step === 0 && styles.firstStep,
                step === score && styles.lastFilledStep,
              ]}>
              <View style={step === score && styles.thumb}>
                <Text
                  variant={step === score ? 'body' : 'caption'}
                  weight="semibold"
                  color={isFilled ? 'onPrimary' : 'onPrimaryContainer'}
                  maxFontSizeMultiplier={1.2}>
                  {step}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({colors, sizes}: Theme) =>
  StyleSheet.create({
    slider: {
      height: sizes.touchTarget,
      justifyContent: 'center',
      userSelect: 'none',
    },
    track: {
      height: TRACK_HEIGHT,
      flexDirection: 'row',
      borderRadius: TRACK_HEIGHT / 2,
      backgroundColor: colors.primaryContainer,
      pointerEvents: 'none',
    },
    step: {
      flex: 1,
      minWidth: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    filled: {backgroundColor: colors.primary},
    firstStep: {
      borderTopLeftRadius: TRACK_HEIGHT / 2,
      borderBottomLeftRadius: TRACK_HEIGHT / 2,
    },
    lastFilledStep: {
      zIndex: 1,
      borderTopRightRadius: TRACK_HEIGHT / 2,
      borderBottomRightRadius: TRACK_HEIGHT / 2,
    },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: THUMB_SIZE / 2,
      backgroundColor: colors.primary,
      boxShadow: `0 0 0 2px ${colors.card}`,
    },
  });
