import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ClientRecord} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useNow} from '../../context/useNow';
import {countDaysBetween, formatDate} from '../../utils/dates';
import {getFirstName} from '../../utils/names';
import {CompletedFormRow} from './CompletedFormRow';
import {findOpenForm, isCompleted, listCompletedForms} from './forms';
import {OpenLinkRow} from './OpenLinkRow';

const FORM_VALIDITY_DAYS = 365;

export function ClientIntakeTab({record}: {record: ClientRecord}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {client, intakeForms} = record;
  const openForm = findOpenForm(record, now);
  const completedForms = listCompletedForms(record);
  const lastSentForm = intakeForms.at(0);
  const hasExpiredLink =
    !openForm && lastSentForm && !isCompleted(lastSentForm);
  const expiredMessage = hasExpiredLink
    ? t('intake.tab.expiredMessage', {date: formatDate(lastSentForm.sentAt)})
    : undefined;
  const openSendScreen = () =>
    navigation.navigate('SendIntake', {clientId: client.id});

  if (!openForm && completedForms.length === 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('intake.tab.emptyTitle')}
        message={
          expiredMessage ??
          t('intake.tab.emptyMessage', {name: getFirstName(client.name)})
        }>
        <Button
          icon="send-outline"
          label={t('intake.sendForm')}
          onPress={openSendScreen}
        />
      </EmptyState>
    );
  }

  const isOutdated =
    !openForm &&
    countDaysBetween(completedForms[0].completedAt, now) >= FORM_VALIDITY_DAYS;
  return (
    <>
      {isOutdated && (
        <Banner
          tone="warning"
          title={t('intake.tab.outdatedTitle')}
          message={t('intake.tab.outdatedMessage')}
        />
      )}
      {expiredMessage && <Banner tone="neutral" message={expiredMessage} />}
      <ListCard>
        {openForm && (
          <OpenLinkRow
            form={openForm}
            clientName={client.name}
            onPress={openSendScreen}
          />
        )}
        {completedForms.map(form => (
          <CompletedFormRow key={form.id} form={form} />
        ))}
      </ListCard>
      {!openForm && (
        <Button
          variant="secondary"
          icon="send-outline"
          label={t('intake.sendNewForm')}
          onPress={openSendScreen}
        />
      )}
    </>
  );
}
