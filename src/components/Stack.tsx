import {StyleSheet, View, type ViewProps} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {createTokenStyles} from '../theme/tokenStyles';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

/** Lays its children out in a column. */
export function Stack({gap = 'md', fill, style, ...props}: StackProps) {
  const tokenStyles = useStyles(createTokenStyles);
  const gapStyle = gap !== 'none' && tokenStyles.gap[gap];
  return <View {...props} style={[gapStyle, fill && styles.fill, style]} />;
}

/** Lays its children out in a row, centred vertically. */
export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: StackProps & {wrap?: boolean}) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
