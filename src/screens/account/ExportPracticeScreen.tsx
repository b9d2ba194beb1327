import {useTranslation} from 'react-i18next';
import {
  api,
  useGetPracticeExportQuery,
  useStartPracticeExportMutation,
  type PracticeExportResponse,
} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {Header} from '../../components/Header';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {PointList} from '../../components/PointList';
import {ProgressCard} from '../../components/ProgressCard';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonCards} from '../../components/Skeleton';
import {shareServerFile} from '../../store/downloads';
import {useAppDispatch} from '../../store/hooks';
import {formatDayAndTime} from '../../utils/dates';
import {formatFileSize} from '../../utils/fileSizes';

const POLLING_INTERVAL_MS = 1000;

export function ExportPracticeScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const currentExport =
    api.endpoints.getPracticeExport.useQueryState().data?.export;
  const isBuilding = currentExport?.status === 'building';
  const isReady = currentExport?.status === 'ready';
  const query = useGetPracticeExportQuery(undefined, {
    pollingInterval: isBuilding ? POLLING_INTERVAL_MS : 0,
  });
  const [startPracticeExport] = useStartPracticeExportMutation();

  async function startExport() {
    await startPracticeExport().unwrap();
    await query.refetch();
  }

  const primaryButton = isReady ? (
    <Button
      fill
      needsConnection
      icon="share-variant-outline"
      label={t('account.export.share')}
      onPress={() =>
        dispatch(
          shareServerFile(
            '/account/export/download',
            currentExport.filename,
            'application/zip',
          ),
        )
      }
    />
  ) : (
    <Button
      fill
      needsConnection
      label={t('account.export.start')}
      isBusy={isBuilding}
      onPress={startExport}
    />
  );

  return (
    <Screen
      header={<Header title={t('account.export.title')} />}
      footer={query.data && primaryButton}>
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {() => (
          <>
            {currentExport && <ExportState practiceExport={currentExport} />}
            <Card title={t('account.export.contents')}>
              <PointList
                points={[
                  {
                    icon: 'file-table-outline',
                    text: t('account.export.spreadsheets'),
                  },
                  {
                    icon: 'file-document-outline',
                    text: t('account.export.records'),
                  },
                  {icon: 'paperclip', text: t('account.export.attachments')},
                ]}
              />
            </Card>
            <Footnote>{t('account.export.privacyNote')}</Footnote>
            {isReady && (
              <Button
                needsConnection
                variant="text"
                icon="refresh"
                label={t('account.export.restart')}
                onPress={startExport}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ExportState({
  practiceExport,
}: {
  practiceExport: PracticeExportResponse;
}) {
  const {t} = useTranslation();
  const {status, progressPercent, byteCount, createdAt, expiresAt} =
    practiceExport;
  switch (status) {
    case 'building':
      return (
        <ProgressCard
          title={t('account.export.building')}
          message={t('account.export.buildingMessage')}
          percent={progressPercent}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          title={t('account.export.failedTitle')}
          message={t('account.export.failedMessage')}
        />
      );
    case 'ready':
      return (
        <ListCard>
          <ListRow
            leading={<IconCircle icon="check" tone="success" />}
            title={t('account.export.ready')}
            subtitle={t('account.export.readyDetail', {
              size: formatFileSize(byteCount ?? 0),
              createdAt: formatDayAndTime(createdAt),
              expiresAt: formatDayAndTime(expiresAt),
            })}
          />
        </ListCard>
      );
  }
}
