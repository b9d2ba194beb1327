import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ImportOutcome, ImportReport, ImportRow} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Footnote} from '../../components/Footnote';
import {OfflineBanner} from '../../components/OfflineBanner';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Stack} from '../../components/Stack';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {ColumnList} from './ColumnList';
import {ImportStatus} from './ImportStatus';
import {ProblemRow} from './ProblemRow';
import type {ClientImport} from './useClientImport';

type ReportTab = 'columns' | 'rows';

const TABS: ReportTab[] = ['columns', 'rows'];
const OUTCOMES_BY_PRIORITY: ImportOutcome[] = [
  'skipped',
  'imported',
  'duplicate',
];
const NO_ROWS: ImportRow[] = [];
// The header changes height with the tab, which would otherwise scroll the list.
const NO_SCROLL_ANCHORING = {disabled: true};

const getRowKey = (row: ImportRow) => String(row.rowNumber);
const renderRow = ({item}: {item: ImportRow}) => <ProblemRow row={item} />;

/** The preview, with its columns, or the finished import's report. */
export function ReportView({
  clientImport,
  report,
}: {
  clientImport: ClientImport;
  report: ImportReport;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [tab, setTab] = useState<ReportTab>('columns');
  const problemRows = useMemo(() => listProblemRows(report.rows), [report]);
  const isImporting = clientImport.isPending && !clientImport.request?.dryRun;
  const isPreview = report.dryRun && !isImporting;
  const showsRows = !report.dryRun || (isPreview && tab === 'rows');

  const header = (
    <Stack style={styles.header}>
      <OfflineBanner />
      <ImportStatus clientImport={clientImport} />
      {isPreview && (
        <SegmentedControl<ReportTab>
          options={TABS.map(value => ({
            value,
            label: t(`clientImport.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {isPreview && tab === 'columns' && (
        <ColumnList
          columns={report.columns}
          fields={clientImport.fields ?? []}
          onAssign={clientImport.assignColumn}
        />
      )}
      {showsRows && problemRows.length === 0 && (
        <Banner tone="success" title={t('clientImport.noProblems')} />
      )}
      {showsRows && report.attentionCount > 0 && (
        <Footnote>{t('clientImport.rowsNote')}</Footnote>
      )}
    </Stack>
  );

  return (
    <FlashList
      key={String(isPreview)}
      data={showsRows ? problemRows : NO_ROWS}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    />
  );
}

function listProblemRows(rows: ImportRow[]): ImportRow[] {
  return OUTCOMES_BY_PRIORITY.flatMap(outcome =>
    rows.filter(row => row.outcome === outcome && row.problems.length > 0),
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({header: {padding: spacing.lg, paddingBottom: spacing.md}});
