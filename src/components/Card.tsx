import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import type {Theme} from '../theme';
import {Row} from './Stack';
import {Text} from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({title, accessory, style, children}: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Row wrap style={styles.titleRow}>
          <Text role="heading" weight="semibold" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

/** A card of rows, with a divider between each pair. */
export function ListCard({children}: PropsWithChildren) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

export function SectionTitle({children}: {children: string}) {
  return (
    <Text
      role="heading"
      variant="label"
      weight="semibold"
      color="textSecondary"
      style={useStyles(createStyles).sectionTitle}>
      {children}
    </Text>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    titleRow: {justifyContent: 'space-between'},
    title: {flexShrink: 1},
    list: {gap: 0, paddingVertical: spacing.xs},
    divider: {height: 1, backgroundColor: colors.border},
    sectionTitle: {marginTop: spacing.sm, paddingHorizontal: spacing.xs},
  });
