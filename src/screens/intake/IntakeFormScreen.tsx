import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useReviewIntakeFormMutation,
  type ClientRecord,
} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {useClientRecord} from '../../store/queries';
import {downloadRecord} from '../../store/sync/clientRecords';
import {formatDate} from '../../utils/dates';
import {AlertsCard} from './AlertsCard';
import {AnswerCards} from './AnswerCards';
import {ChangesCard} from './ChangesCard';
import {listCompletedForms, type CompletedForm} from './forms';

export function IntakeFormScreen({
  route,
  navigation,
}: ScreenProps<'IntakeForm'>) {
  const {t} = useTranslation();
  const {clientId, intakeFormId} = route.params;
  const query = useClientRecord(clientId);
  const name = query.data?.client.name ?? '';
  const form =
    query.data &&
    listCompletedForms(query.data).find(({id}) => id === intakeFormId);

  const header = (
    <Header
      title={t('intake.title')}
      subtitle={
        form
          ? t('intake.form.subtitle', {
              name,
              date: formatDate(form.completedAt),
            })
          : name
      }
      actions={
        query.data && (
          <IconButton
            icon="send-outline"
            color="onHeader"
            label={t('intake.sendNewForm')}
            onPress={() => navigation.navigate('SendIntake', {clientId})}
          />
        )
      }
    />
  );
  return (
    <Screen
      header={header}
      onRefresh={query.refetch}
      footer={form && !form.reviewedAt && <ReviewButton form={form} />}>
      <QueryState query={query}>
        {record =>
          form ? (
            <FormDetails form={form} record={record} />
          ) : (
            <EmptyState
              icon="clipboard-text-clock-outline"
              title={t('intake.form.missingTitle')}
              message={t('intake.form.missingMessage')}>
              <Button
                variant="secondary"
                label={t('common.tryAgain')}
                onPress={query.refetch}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function FormDetails({
  form,
  record,
}: {
  form: CompletedForm;
  record: ClientRecord;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'IntakeForm'>['navigation']>();
  const forms = listCompletedForms(record);
  const [newestForm] = forms;
  const previousForm = forms.at(forms.indexOf(form) + 1);
  return (
    <>
      {newestForm !== form && (
        <Banner
          tone="warning"
          icon="history"
          title={t('intake.form.newerForm', {
            date: formatDate(newestForm.completedAt),
          })}
          onPress={() => navigation.setParams({intakeFormId: newestForm.id})}
        />
      )}
      <AlertsCard form={form} record={record} />
      {previousForm && (
        <ChangesCard
          form={form}
          previousForm={previousForm}
          alerts={record.alerts}
        />
      )}
      {form.reviewedAt && (
        <Banner
          tone="success"
          title={t('intake.form.reviewedOn', {
            date: formatDate(form.reviewedAt),
          })}
        />
      )}
      <AnswerCards form={form} />
    </>
  );
}

function ReviewButton({form}: {form: CompletedForm}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [reviewIntakeForm] = useReviewIntakeFormMutation();

  async function markReviewed() {
    await reviewIntakeForm(form.id).unwrap();
    await dispatch(downloadRecord(form.clientId));
    showToast(t('intake.form.markedReviewed'));
  }

  return (
    <Button
      fill
      needsConnection
      icon="check"
      label={t('intake.form.markReviewed')}
      onPress={markReviewed}
    />
  );
}
