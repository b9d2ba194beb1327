import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {MAX_PINNED_TEXT_SCALE, Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnHeader,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const selectedColor = isOnHeader ? 'header' : 'text';
  const unselectedColor = isOnHeader ? 'onHeader' : 'textSecondary';
  return (
    <View
      role="tablist"
      style={[styles.track, isOnHeader && styles.headerTrack]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && styles.selected,
                isSelected && isOnHeader && styles.selectedOnHeader,
              ]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? selectedColor : unselectedColor}
                maxFontSizeMultiplier={
                  isOnHeader ? MAX_PINNED_TEXT_SCALE : undefined
                }>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: 3,
      borderRadius: radii.control,
      backgroundColor: colors.neutralContainer,
    },
    headerTrack: {backgroundColor: colors.headerControl},
    target: {flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: 3},
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 2,
      borderRadius: radii.control - 3,
    },
    selected: {
      backgroundColor: colors.selectedSegment,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    selectedOnHeader: {backgroundColor: colors.onHeader},
  });
