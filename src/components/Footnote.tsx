import {StyleSheet} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {Text} from './Text';

/** An explanation between cards. */
export function Footnote({children}: {children: string}) {
  const styles = useStyles(createStyles);
  return (
    <Text variant="label" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({footnote: {paddingHorizontal: spacing.xs}});
