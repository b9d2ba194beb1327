import {useTranslation} from 'react-i18next';
import type {ImportReport} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {ProgressCard} from '../../components/ProgressCard';
import {Row, Stack} from '../../components/Stack';
import {StatusChip} from '../../components/StatusChip';
import {Text} from '../../components/Text';
import {OUTCOME_TONES} from './ProblemRow';
import type {ClientImport} from './useClientImport';

/** The latest request's progress, error or counts. */
export function ImportStatus({clientImport}: {clientImport: ClientImport}) {
  const {t} = useTranslation();
  const {
    request,
    report,
    isPending,
    uploadPercent = 0,
    errorMessage,
  } = clientImport;
  const isImport = request?.dryRun === false;

  if (isPending) {
    const phase = isImport ? 'importing' : 'previewing';
    const isUploading = uploadPercent < 100;
    return (
      <ProgressCard
        title={t(`clientImport.progress.${isUploading ? 'uploading' : phase}`)}
        message={t(`clientImport.progress.${phase}Message`)}
        percent={isUploading ? uploadPercent : undefined}
      />
    );
  }
  if (errorMessage) {
    return isImport ? (
      <Banner
        tone="error"
        title={t('clientImport.importFailed')}
        message={`${errorMessage} ${t('clientImport.importFailedNote')}`}
      />
    ) : (
      <Banner
        tone="error"
        title={t('clientImport.previewFailed')}
        message={errorMessage}
      />
    );
  }
  if (report && !report.hasNameColumn) {
    return <Banner tone="warning" title={t('clientImport.needsName')} />;
  }
  return report ? <Summary report={report} /> : null;
}

function Summary({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const chips = (
    [
      {
        name: 'attention',
        count: report.attentionCount,
        tone: OUTCOME_TONES.imported,
      },
      {
        name: 'skipped',
        count: report.skippedCount,
        tone: OUTCOME_TONES.skipped,
      },
      {
        name: 'duplicates',
        count: report.duplicateCount,
        tone: OUTCOME_TONES.duplicate,
      },
    ] as const
  ).filter(({count}) => count > 0);
  return (
    <Card>
      <Row gap="lg">
        <IconCircle
          size={56}
          icon={report.dryRun ? 'account-multiple-plus-outline' : 'check'}
          tone={report.dryRun ? 'primary' : 'success'}
        />
        <Stack fill gap="xs">
          <Text role="heading" aria-live="polite" variant="title">
            {t(`clientImport.summary.${report.dryRun ? 'ready' : 'added'}`, {
              count: report.importedCount,
            })}
          </Text>
          {chips.length > 0 && (
            <Row wrap gap="xs">
              {chips.map(({name, count, tone}) => (
                <StatusChip
                  key={name}
                  tone={tone}
                  label={t(`clientImport.summary.${name}`, {count})}
                />
              ))}
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
