import {t} from 'i18next';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DirectoryEntry} from '../../../api/generated';
import {Avatar} from '../../../components/IconCircle';
import {StatusChip} from '../../../components/StatusChip';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import type {Theme} from '../../../theme';
import {formatMoney} from '../../../utils/money';
import {describeVisits} from './describeVisits';

interface ClientRowProps {
  entry: DirectoryEntry;
  todayDate: string;
  /** Consecutive rows draw one card, so its first and last rows have the rounded corners. */
  isFirst: boolean;
  isLast: boolean;
  onSelect(clientId: string): void;
}

export const ClientRow = memo(function MemoizedClientRow({
  entry,
  todayDate,
  isFirst,
  isLast,
  onSelect,
}: ClientRowProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        onPress={() => onSelect(entry.id)}
        style={[styles.row, !isFirst && styles.divided]}>
        <Avatar name={entry.name} />
        <View style={styles.content}>
          <View style={styles.nameLine}>
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {entry.name}
            </Text>
            <ClientChips entry={entry} />
          </View>
          <Text variant="label" color="textSecondary">
            {describeVisits(entry, todayDate)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

function ClientChips({entry}: {entry: DirectoryEntry}) {
  const isNew = !entry.lastVisitAt && !!entry.nextVisitAt;
  return (
    <>
      {entry.alertCount > 0 && (
        <StatusChip tone="error" icon="alert" label={t('clients.row.alert')} />
      )}
      {entry.duePence > 0 && (
        <StatusChip
          tone="warning"
          label={t('common.chips.due', {amount: formatMoney(entry.duePence)})}
        />
      )}
      {isNew && <StatusChip label={t('clients.row.new')} />}
      {!!entry.archivedAt && (
        <StatusChip tone="neutral" label={t('clients.filters.archived')} />
      )}
    </>
  );
}

const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    card: {
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.card,
    },
    first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    divided: {borderTopWidth: 1, borderTopColor: colors.border},
    content: {flex: 1},
    nameLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.xs,
      rowGap: 2,
    },
    name: {flexGrow: 1, flexShrink: 1},
  });
