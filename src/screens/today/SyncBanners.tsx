import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Banner} from '../../components/Banner';
import {useIsOffline} from '../../context/OfflineContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {listDrafts} from '../../store/slices/drafts';
import {refusalDismissed} from '../../store/slices/queue';
import {syncPractice} from '../../store/sync/syncPractice';

/** Tells the therapist about anything that has not reached the server or the phone. */
export function SyncBanners() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const {hasWriteFailed, syncError, downloadError, downloadProgress} =
    useAppSelector(state => state.status);
  const hasSchedule = useAppSelector(
    state => state.schedule.updatedAt !== null,
  );
  const refusedActions = useAppSelector(state => state.queue.refused);
  const blockedDrafts = listDrafts(
    useAppSelector(state => state.drafts),
  ).filter(draft => draft.conflictingNote || draft.refusalMessage);

  return (
    <>
      {hasWriteFailed && (
        <Banner
          tone="error"
          title={t('today.writeFailed.title')}
          message={t('today.writeFailed.message')}
        />
      )}
      {syncError && hasSchedule && !isOffline && (
        <Banner
          tone="warning"
          title={t('today.syncFailed')}
          message={syncError.message}
          onPress={() => dispatch(syncPractice())}
        />
      )}
      {downloadError && !downloadProgress && !syncError && !isOffline && (
        <Banner
          tone="warning"
          title={t('today.download.failed')}
          message={downloadError.message}
          onPress={() => dispatch(syncPractice())}
        />
      )}
      {refusedActions.map(
        ({id, appointmentId, clientId, clientName, message}) => (
          <Banner
            key={id}
            tone="warning"
            title={t('today.refused.title', {name: clientName})}
            message={t('today.refused.message', {reason: message})}
            onPress={() =>
              navigation.navigate('AppointmentDetail', {
                appointmentId,
                clientId,
              })
            }
            onDismiss={() => dispatch(refusalDismissed(id))}
          />
        ),
      )}
      {blockedDrafts.map(
        ({appointmentId, clientId, clientName, refusalMessage}) => (
          <Banner
            key={appointmentId}
            tone="warning"
            title={t('today.draftProblem.title', {name: clientName})}
            message={refusalMessage ?? t('today.draftProblem.conflict')}
            onPress={() =>
              navigation.navigate('SoapNote', {appointmentId, clientId})
            }
          />
        ),
      )}
      {downloadProgress && (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          title={t('today.download.title')}
          message={t('today.download.progress', downloadProgress)}>
          <View style={styles.progress}>
            <ProgressBar
              progress={
                downloadProgress.doneCount / downloadProgress.totalCount
              }
            />
          </View>
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({progress: {height: 4, marginTop: 8}});
