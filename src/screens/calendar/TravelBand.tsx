import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Defs, Pattern, Rect} from 'react-native-svg';
import {Text} from '../../components/Text';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import type {Frame} from './EntryCard';
import {MAX_GRID_FONT_SCALE} from './useGridMetrics';

const TRAVEL_LABEL_MINUTES = 15;

export function TravelBand({
  frame,
  minutes,
  isCompact,
}: {
  frame: Frame;
  minutes: number;
  isCompact: boolean;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const patternId = useId();
  return (
    <View style={[styles.travel, frame, isCompact && styles.compactTravel]}>
      <Svg width="100%" height="100%" style={styles.stripes}>
        <Defs>
          <Pattern
            id={patternId}
            width={8}
            height={8}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)">
            <Rect width={4} height={8} fill={colors.neutralContainer} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {!isCompact && minutes >= TRAVEL_LABEL_MINUTES && (
        <Text
          variant="caption"
          weight="semibold"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.travelLabel}>
          {t('calendar.travel')}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    travel: {
      position: 'absolute',
      left: 1,
      right: 1,
      justifyContent: 'center',
      borderRadius: radii.control - 2,
      backgroundColor: colors.card,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    compactTravel: {borderRadius: 5},
    stripes: {position: 'absolute'},
    travelLabel: {paddingHorizontal: spacing.md},
  });
