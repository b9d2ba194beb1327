import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet} from 'react-native';
import {
  useDeleteMediaFileMutation,
  type MediaFileResponse,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {showToast} from '../../components/toasts';
import {closeScreen} from '../../utils/closeScreen';
import type {ScreenProps} from '../../navigation/routes';
import {shareServerFile} from '../../store/downloads';
import {useAppDispatch} from '../../store/hooks';
import {useClientRecord} from '../../store/queries';
import {describeFile, isPhoto} from './fileLabels';
import {usePhoto} from './mediaApi';

const MAX_ZOOM_SCALE = 4;

export function FileViewerScreen({
  route,
  navigation,
}: ScreenProps<'FileViewer'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [deleteMediaFile] = useDeleteMediaFileMutation();
  const query = useClientRecord(route.params.clientId);
  const file = query.data?.files.find(({id}) => id === route.params.fileId);

  if (!file) {
    return (
      <Screen header={<Header title={t('files.file')} />}>
        <QueryState query={query}>
          {() => (
            <EmptyState icon="file-remove-outline" title={t('files.missing')} />
          )}
        </QueryState>
      </Screen>
    );
  }

  const deleteFile = async () => {
    const isConfirmed = await confirm({
      title: t('files.deleteTitle'),
      message: t('files.deleteMessage', {filename: file.filename}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMediaFile(file.id).unwrap();
      showToast(t('files.deleted'));
      closeScreen(navigation);
    }
  };

  return (
    <Screen
      header={
        <Header
          title={file.filename}
          subtitle={describeFile(file)}
          actions={
            <IconButton
              icon="trash-can-outline"
              color="onHeader"
              label={t('files.deleteFile')}
              onPress={deleteFile}
            />
          }
        />
      }
      footer={
        <Button
          fill
          needsConnection
          icon="export-variant"
          label={t(isPhoto(file) ? 'files.share' : 'files.openPdf')}
          onPress={() =>
            dispatch(
              shareServerFile(
                `/media/${file.id}`,
                file.filename,
                file.contentType,
              ),
            )
          }
        />
      }>
      {isPhoto(file) ? (
        <Photo file={file} />
      ) : (
        <EmptyState
          icon="file-document-outline"
          title={file.filename}
          message={t('files.pdfMessage')}
        />
      )}
    </Screen>
  );
}

function Photo({file}: {file: MediaFileResponse}) {
  return (
    <QueryState
      query={usePhoto(`/media/${file.id}`)}
      skeleton={<Skeleton height={360} />}>
      {uri => (
        <ScrollView
          maximumZoomScale={MAX_ZOOM_SCALE}
          style={styles.fill}
          contentContainerStyle={styles.fill}>
          <Image
            accessible
            aria-label={file.filename}
            source={{uri}}
            resizeMode="contain"
            style={styles.fill}
          />
        </ScrollView>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
