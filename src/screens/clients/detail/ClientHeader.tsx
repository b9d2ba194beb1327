import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../../api/generated';
import {ActionSheet, type SheetAction} from '../../../components/BottomSheet';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Avatar} from '../../../components/IconCircle';
import {Row, Stack} from '../../../components/Stack';
import {MAX_PINNED_TEXT_SCALE, Text} from '../../../components/Text';
import {useAdapters} from '../../../context/AdaptersContext';
import {formatMonthAndYear, getAge} from '../../../utils/dates';
import {useRecordActions} from '../useRecordActions';
import {countVisits} from './visits';

const AVATAR_SIZE = 60;
const LONG_NAME_LENGTH = 18;

export function ClientHeader({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useAdapters();
  const {id: clientId, name, dob, createdAt} = record.client;
  const visitCount = countVisits(record);
  const summary = [
    dob && t('clients.detail.age', {age: getAge(dob, clock.getNow())}),
    t('clients.detail.visits', {count: visitCount}),
    t('clients.detail.since', {month: formatMonthAndYear(createdAt)}),
  ];
  return (
    <Header
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            color="onHeader"
            label={t('clients.detail.edit')}
            onPress={() => navigation.navigate('ClientForm', {clientId})}
          />
          <ClientMenu record={record} />
        </>
      }>
      <Row gap="md">
        <Avatar name={name} size={AVATAR_SIZE} isOnHeader />
        <Stack fill gap="none">
          <Text
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'title' : 'headline'}
            color="onHeader"
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}
            numberOfLines={3}>
            {name}
          </Text>
          <Text
            variant="label"
            color="onHeader"
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
            {summary.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
    </Header>
  );
}

function ClientMenu({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const {exportRecord, archiveClient, restoreClient} = useRecordActions(record);
  const {id: clientId, name, archivedAt} = record.client;

  const serverActions: SheetAction[] = [
    {
      icon: 'file-export-outline',
      title: t('clients.actions.export'),
      subtitle: t('clients.actions.exportHint'),
      onPress: exportRecord,
    },
    {
      icon: 'call-merge',
      title: t('clients.actions.merge'),
      onPress: () => navigation.navigate('MergeClients', {clientId}),
    },
    archivedAt
      ? {
          icon: 'archive-arrow-up-outline',
          title: t('clients.actions.restore'),
          subtitle: t('clients.actions.restoreHint'),
          onPress: restoreClient,
        }
      : {
          icon: 'archive-outline',
          title: t('clients.actions.archive'),
          subtitle: t('clients.actions.archiveHint'),
          onPress: archiveClient,
        },
    {
      icon: 'trash-can-outline',
      title: t('clients.actions.delete'),
      isDestructive: true,
      onPress: () => navigation.navigate('DeleteClient', {clientId}),
    },
  ];
  const alertsAction: SheetAction = {
    icon: 'alert-outline',
    title: t('clients.alerts.title'),
    onPress: () => navigation.navigate('ClientAlerts', {clientId}),
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="onHeader"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={name}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          alertsAction,
          ...serverActions.map(action => ({...action, needsConnection: true})),
        ]}
      />
    </>
  );
}
