import {useTranslation} from 'react-i18next';
import type {Takings, TakingsPeriod} from '../../api/generated';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Skeleton} from '../../components/Skeleton';
import {Row, Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {Query} from '../../store/queries';
import {formatDate, formatDayMonth} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {TakingsChart} from './TakingsChart';

export function TakingsSummaryCard({
  query,
  period,
  periodsAgo,
  onStep,
}: {
  query: Query<Takings>;
  period: TakingsPeriod;
  periodsAgo: number;
  onStep(periodsAgo: number): void;
}) {
  const {t} = useTranslation();
  const takings = query.data;
  const skeleton = (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={82} />
      <Skeleton height={214} />
    </Stack>
  );
  return (
    <Card>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          label={t('payments.takings.previous')}
          color="primary"
          disabled={takings?.hasEarlierPayments === false}
          onPress={() => onStep(periodsAgo + 1)}
        />
        <Stack fill gap="none">
          <Text role="heading" weight="semibold" align="center">
            {periodsAgo === 0
              ? t(`payments.takings.current.${period}`)
              : t(`payments.takings.earlier.${period}`, {count: periodsAgo})}
          </Text>
          {takings && (
            <Text variant="caption" color="textSecondary" align="center">
              {formatPeriod(takings)}
            </Text>
          )}
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('payments.takings.next')}
          color="primary"
          disabled={periodsAgo === 0}
          onPress={() => onStep(periodsAgo - 1)}
        />
      </Row>
      <QueryState query={query} skeleton={skeleton}>
        {data => <PeriodTotal takings={data} period={period} />}
      </QueryState>
    </Card>
  );
}

export function hasTransactions({receivedPence, refundedPence}: Takings) {
  return receivedPence > 0 || refundedPence > 0;
}

/** "11 Jan – 17 Jan 2027" or "6 Apr 2026 – 5 Apr 2027" */
function formatPeriod({firstDate, lastDate}: Takings): string {
  const isOneYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const formatFirstDate = isOneYear ? formatDayMonth : formatDate;
  return `${formatFirstDate(firstDate)} – ${formatDate(lastDate)}`;
}

function PeriodTotal({
  takings,
  period,
}: {
  takings: Takings;
  period: TakingsPeriod;
}) {
  const {t} = useTranslation();
  if (!hasTransactions(takings)) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('payments.takings.emptyTitle')}
        message={t('payments.takings.emptyMessage')}
      />
    );
  }
  const payments = t('payments.takings.paymentCount', {
    count: takings.paymentCount,
  });
  return (
    <>
      <Stack gap="none">
        <Text
          tabular
          adjustsFontSizeToFit
          numberOfLines={1}
          variant="display"
          align="center">
          {formatMoney(takings.netPence)}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {takings.refundedPence > 0
            ? t('payments.takings.afterRefunds', {
                payments,
                amount: formatMoney(takings.refundedPence),
              })
            : payments}
        </Text>
      </Stack>
      <TakingsChart
        key={`${period}-${takings.firstDate}`}
        period={period}
        buckets={takings.buckets}
      />
    </>
  );
}
