import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isUnreachableError} from '../../api/errors';
import {Banner} from '../../components/Banner';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useStyles, useTheme} from '../../context/ThemeContext';
import type {Query} from '../../store/queries';
import type {Theme} from '../../theme';

const COLUMN_COUNT = 4;
const SKELETON_CELLS = Array.from({length: 8}, (_, index) => index);

interface FreeTimeGridProps {
  /** Wall-clock times. */
  query: Query<string[]>;
  selectedTime: string;
  onSelect(time: string): void;
}

export function FreeTimeGrid({
  query,
  selectedTime,
  onSelect,
}: FreeTimeGridProps) {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const columnCount = Math.max(
    Math.round(COLUMN_COUNT / Math.max(fontScale, 1)),
    1,
  );
  const cellStyle = [styles.cell, {width: `${100 / columnCount}%` as const}];
  const {data: times, error} = query;

  if (!times && error) {
    return isUnreachableError(error) ? (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message={t('appointmentForm.time.freeTimesOffline')}
        onPress={query.refetch}
      />
    ) : (
      <Banner
        tone="error"
        title={t('common.errors.timesFailed')}
        message={t('common.tapToRetry')}
        onPress={query.refetch}
      />
    );
  }
  if (!times) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.grid}>
        {SKELETON_CELLS.map(index => (
          <View key={index} style={cellStyle}>
            <Skeleton height={sizes.touchTarget} />
          </View>
        ))}
      </View>
    );
  }
  if (times.length === 0) {
    return (
      <Text variant="label" color="textSecondary" align="center">
        {t('appointmentForm.time.noFreeTimes')}
      </Text>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('appointmentForm.time.freeTimes')}
      style={styles.grid}>
      {/* When the clocks go back, a wall-clock time occurs twice. */}
      {[...new Set(times)].map(time => {
        const isSelected = time === selectedTime;
        return (
          <View key={time} style={cellStyle}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(time)}
              style={[styles.time, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight="semibold"
                tabular
                color={isSelected ? 'onPrimary' : 'onPrimaryContainer'}>
                {time}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -3},
    cell: {padding: 3},
    time: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      backgroundColor: colors.primaryContainer,
    },
    selected: {backgroundColor: colors.primary},
  });
