import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {ClientRecord} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {ActionSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useAdapters} from '../../context/AdaptersContext';
import {useStyles} from '../../context/ThemeContext';
import type {Theme} from '../../theme';
import {formatDate} from '../../utils/dates';
import {describeFile, isPhoto} from './fileLabels';
import {usePhoto} from './mediaApi';
import {MAX_FILE_MEGABYTES, useAddFile} from './useAddFile';

interface FilesCardProps {
  record: ClientRecord;
  /** Shows and adds only the files of this visit's note. */
  appointmentId?: string;
}

export function FilesCard({record, appointmentId}: FilesCardProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const picker = useAdapters().files;
  const clientId = record.client.id;
  const {addFile, isUploading, refusalMessage} = useAddFile({
    clientId,
    appointmentId,
  });
  const [isChoosing, setIsChoosing] = useState(false);
  const files = record.files.filter(
    file => !appointmentId || file.appointmentId === appointmentId,
  );

  return (
    <Card
      title={t('files.title')}
      accessory={
        <Button
          needsConnection
          variant="text"
          icon="paperclip"
          label={t(isUploading ? 'files.adding' : 'files.add')}
          isBusy={isUploading}
          onPress={() => setIsChoosing(true)}
          style={styles.compact}
        />
      }>
      {refusalMessage && (
        <Banner
          tone="error"
          title={t('files.notAdded')}
          message={refusalMessage}
        />
      )}
      {files.length === 0 ? (
        <Text variant="label" color="textSecondary">
          {t('files.empty')}
        </Text>
      ) : (
        <View style={styles.list}>
          {files.map(file => {
            const visit = appointmentId
              ? undefined
              : record.appointments.find(({id}) => id === file.appointmentId);
            const noteLabel = visit
              ? `\n${t('files.onNote', {date: formatDate(visit.start)})}`
              : '';
            return (
              <ListRow
                key={file.id}
                title={file.filename}
                subtitle={describeFile(file) + noteLabel}
                icon="file-document-outline"
                leading={
                  isPhoto(file) ? <Thumbnail fileId={file.id} /> : undefined
                }
                onPress={() =>
                  navigation.navigate('FileViewer', {clientId, fileId: file.id})
                }
              />
            );
          })}
        </View>
      )}
      <ActionSheet
        title={t('files.add')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        actions={[
          {
            icon: 'camera-outline',
            title: t('files.takePhoto'),
            subtitle: t('files.photoHint'),
            onPress: () => addFile(picker.pickPhoto('camera')),
          },
          {
            icon: 'image-outline',
            title: t('files.choosePhoto'),
            subtitle: t('files.photoHint'),
            onPress: () => addFile(picker.pickPhoto('library')),
          },
          {
            icon: 'file-document-outline',
            title: t('files.choosePdf'),
            subtitle: t('files.pdfHint', {limit: MAX_FILE_MEGABYTES}),
            onPress: () => addFile(picker.pickDocument('pdf')),
          },
        ]}
      />
    </Card>
  );
}

function Thumbnail({fileId}: {fileId: string}) {
  const styles = useStyles(createStyles);
  const {data: uri} = usePhoto(`/media/${fileId}/thumbnail`);
  return uri ? (
    <Image aria-hidden source={{uri}} style={styles.thumbnail} />
  ) : (
    <IconCircle icon="image-outline" />
  );
}

const createStyles = ({spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    compact: {marginVertical: -spacing.md},
    list: {marginTop: -spacing.xs, marginBottom: -spacing.md},
    thumbnail: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.control,
    },
  });
