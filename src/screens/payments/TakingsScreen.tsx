import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useGetTakingsQuery,
  type Takings,
  type TakingsPeriod,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {shareServerFile} from '../../store/downloads';
import {useAppDispatch} from '../../store/hooks';
import {
  LatestEntriesSection,
  MethodTotalsCard,
  UnpaidSection,
} from './TakingsSections';
import {hasTransactions, TakingsSummaryCard} from './TakingsSummaryCard';

const PERIODS: TakingsPeriod[] = ['week', 'month', 'tax_year'];

export function TakingsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [period, setPeriod] = useState<TakingsPeriod>('week');
  const [periodsAgo, setPeriodsAgo] = useState(0);
  const {
    currentData: takings,
    error,
    refetch,
  } = useGetTakingsQuery({period, periodsAgo});

  function selectPeriod(newPeriod: TakingsPeriod) {
    setPeriod(newPeriod);
    setPeriodsAgo(0);
  }

  function exportCsv({firstDate, lastDate}: Takings) {
    return dispatch(
      shareServerFile(
        `/takings/csv?period=${period}&periodsAgo=${periodsAgo}`,
        t('payments.takings.filename', {firstDate, lastDate}),
        'text/csv',
      ),
    );
  }

  return (
    <Screen
      header={
        <Header title={t('payments.takings.title')}>
          <SegmentedControl
            isOnHeader
            options={PERIODS.map(value => ({
              value,
              label: t(`payments.takings.periods.${value}`),
            }))}
            value={period}
            onChange={selectPeriod}
          />
        </Header>
      }
      heroCard={
        <TakingsSummaryCard
          query={{data: takings, error, refetch}}
          period={period}
          periodsAgo={periodsAgo}
          onStep={setPeriodsAgo}
        />
      }
      onRefresh={refetch}
      footer={
        <Button
          fill
          needsConnection
          icon="tray-arrow-down"
          label={t('payments.takings.export')}
          disabled={!takings?.latestEntries.length}
          onPress={() => takings && exportCsv(takings)}
        />
      }>
      {takings && (
        <>
          {hasTransactions(takings) && (
            <MethodTotalsCard totals={takings.methodTotals} />
          )}
          <UnpaidSection unpaid={takings.unpaid} />
          <LatestEntriesSection entries={takings.latestEntries} />
        </>
      )}
    </Screen>
  );
}
