import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {PointList} from '../../components/PointList';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {formatFileSize} from '../../utils/fileSizes';
import {ImportStatus} from './ImportStatus';
import {ReportView} from './ReportView';
import {MAX_FILE_BYTE_COUNT, useClientImport} from './useClientImport';

export function ImportClientsScreen({
  navigation,
}: ScreenProps<'ImportClients'>) {
  const {t} = useTranslation();
  const clientImport = useClientImport();
  const {request, report, isPending, errorMessage, pickFile} = clientImport;

  function getPrimaryAction() {
    if (!report) {
      return {label: t('clientImport.chooseFile'), onPress: pickFile};
    }
    if (!report.dryRun) {
      return {
        label: t('clientImport.viewClients'),
        needsConnection: false,
        onPress: () => navigation.popTo('Tabs', {screen: 'ClientsTab'}),
      };
    }
    if (errorMessage && request?.dryRun) {
      return {
        label: t('common.tryAgain'),
        onPress: clientImport.refreshPreview,
      };
    }
    return {
      label: t('clientImport.import', {count: report.importedCount}),
      disabled: !report.hasNameColumn || report.importedCount === 0,
      onPress: clientImport.importClients,
    };
  }

  return (
    <Screen
      header={
        <Header
          title={t('clientImport.title')}
          subtitle={request?.file.name}
          actions={
            report && (
              <IconButton
                icon="file-replace-outline"
                label={t('clientImport.chooseAnother')}
                color="onHeader"
                disabled={isPending}
                onPress={pickFile}
              />
            )
          }
        />
      }
      footer={
        (report || !isPending) && (
          <Button
            fill
            needsConnection
            isBusy={isPending}
            {...getPrimaryAction()}
          />
        )
      }
      scrolls={!report}>
      {report ? (
        <ReportView clientImport={clientImport} report={report} />
      ) : (
        <>
          <ImportStatus clientImport={clientImport} />
          {!isPending && <Introduction />}
        </>
      )}
    </Screen>
  );
}

function Introduction() {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="file-import-outline"
        title={t('clientImport.intro.title')}
        message={t('clientImport.intro.message')}
      />
      <Card>
        <PointList
          points={[
            {
              icon: 'file-table-outline',
              text: t('clientImport.intro.formats', {
                limit: formatFileSize(MAX_FILE_BYTE_COUNT),
              }),
            },
            {icon: 'eye-outline', text: t('clientImport.intro.preview')},
            {
              icon: 'account-check-outline',
              text: t('clientImport.intro.duplicates'),
            },
          ]}
        />
      </Card>
    </>
  );
}
