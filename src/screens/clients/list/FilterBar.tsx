import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';
import {CLIENT_FILTERS, type ClientFilter} from './filters';

interface FilterBarProps {
  value: ClientFilter;
  onChange(filter: ClientFilter): void;
}

export const FilterBar = memo(function MemoizedFilterBar({
  value,
  onChange,
}: FilterBarProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      {CLIENT_FILTERS.map(filter => (
        <Chip
          key={filter}
          role="radio"
          label={t(`clients.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
});

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    bar: {marginHorizontal: -spacing.lg},
    chips: {gap: 6, paddingHorizontal: spacing.lg},
  });
