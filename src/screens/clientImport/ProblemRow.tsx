import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportRow} from '../../api/generated';
import {Card} from '../../components/Card';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';

export const OUTCOME_TONES = {
  imported: 'warning',
  skipped: 'error',
  duplicate: 'neutral',
} as const;

export const ProblemRow = memo(({row}: {row: ImportRow}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.frame}>
      <Card style={styles.card}>
        <Row>
          <Stack fill gap="none">
            <Text variant="caption" color="textSecondary" tabular>
              {t('clientImport.row', {rowNumber: row.rowNumber})}
            </Text>
            <Text weight="semibold">
              {row.name ?? t('clientImport.noName')}
            </Text>
          </Stack>
          <StatusChip
            tone={OUTCOME_TONES[row.outcome]}
            label={t(`clientImport.outcomes.${row.outcome}`)}
          />
        </Row>
        {row.problems.map(({column, value, reason}, index) => (
          <View key={index}>
            {!!column && (
              <Text variant="label" numberOfLines={2}>
                {value ? `${column}: “${value}”` : column}
              </Text>
            )}
            <Text variant="label" color="textSecondary">
              {reason}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
});

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    frame: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
    card: {gap: spacing.sm},
  });
