import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useCreateClientMutation,
  useUpdateClientMutation,
  type ClientResponse,
} from '../../api/generated';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {showFormError} from '../../components/forms/showFormError';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useAdapters} from '../../context/AdaptersContext';
import {closeScreen} from '../../utils/closeScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useDirectory} from '../../store/queries';
import {findLikelyDuplicates} from '../../utils/clientSearch';
import {getLocalDate} from '../../utils/dates';
import {ClientFields} from './form/ClientFields';
import {
  buildClientFormValues,
  createClientFormSchema,
  type ClientFormOutput,
} from './form/clientFormValues';
import {DuplicateWarning} from './form/DuplicateWarning';
import {RecordGate} from './RecordGate';

export function ClientFormScreen({route}: ScreenProps<'ClientForm'>) {
  const {t} = useTranslation();
  const clientId = route.params?.clientId;
  return clientId ? (
    <RecordGate clientId={clientId} title={t('clients.form.editTitle')}>
      {record => <ClientForm client={record.client} />}
    </RecordGate>
  ) : (
    <ClientForm />
  );
}

function ClientForm({client}: {client?: ClientResponse}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useAdapters();
  const confirm = useConfirm();
  const {data: index = []} = useDirectory();
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: buildClientFormValues(client),
    resolver: zodResolver(createClientFormSchema(getLocalDate(clock.getNow()))),
  });
  const {isDirty, dirtyFields} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  async function addClient(values: ClientFormOutput) {
    const [duplicate] = findLikelyDuplicates(index, values);
    const isConfirmed =
      duplicate?.sharedDetail !== 'name' ||
      (await confirm({
        title: t('clients.duplicates.confirmTitle', {name: values.name}),
        message: t('clients.duplicates.confirmMessage'),
        confirmLabel: t('clients.duplicates.confirm'),
      }));
    if (isConfirmed) {
      const {id} = await createClient(values).unwrap();
      showToast(t('clients.form.added'));
      allowLeaving();
      if (navigation.isFocused()) {
        navigation.dispatch(
          StackActions.replace('ClientDetail', {clientId: id}),
        );
      }
    }
  }

  async function saveChanges(clientId: string, values: ClientFormOutput) {
    // Unedited fields are left out, since an intake form may have filled them meanwhile.
    const clientPatch = Object.fromEntries(
      Object.entries(values).filter(([name]) => name in dirtyFields),
    );
    await updateClient({clientId, clientPatch}).unwrap();
    showToast(t('common.saved'));
    allowLeaving();
    closeScreen(navigation);
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      await (client ? saveChanges(client.id, values) : addClient(values));
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Screen
      header={
        <Header
          title={t(client ? 'clients.form.editTitle' : 'clients.form.newTitle')}
        />
      }
      footer={
        <Button
          fill
          needsConnection
          label={t('clients.form.save')}
          onPress={submitForm}
        />
      }>
      <ClientFields
        form={form}
        warning={
          !client && <DuplicateWarning control={form.control} index={index} />
        }
      />
    </Screen>
  );
}
