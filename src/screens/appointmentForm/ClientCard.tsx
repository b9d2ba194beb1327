import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {DirectoryEntry} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {FormTextField, TextField} from '../../components/forms/TextField';
import {Avatar} from '../../components/IconCircle';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useDirectory} from '../../store/queries';
import {buildClientIndex, searchClients} from '../../utils/clientSearch';
import {formatPhone} from '../../utils/phones';
import {changeValues, type AppointmentFormControls} from './appointmentValues';

const MAX_MATCH_COUNT = 5;
/** A query that could be a name, and not part of a phone number or an email address. */
const NAME_QUERY = /^[^\d@]+$/;

export function ClientCard({form}: {form: AppointmentFormControls}) {
  const {t} = useTranslation();
  const {control} = form;
  const {data: entries} = useDirectory();
  const [clientId, isNewClient] = useWatch({
    control,
    name: ['clientId', 'isNewClient'],
  });
  const clearClient = () =>
    changeValues(form, {
      clientId: '',
      isNewClient: false,
      name: '',
      phone: '',
      email: '',
      address: '',
      accessNotes: '',
    });

  if (isNewClient) {
    return (
      <Card
        title={t('appointmentForm.client.add')}
        accessory={
          <Button
            variant="text"
            icon="magnify"
            label={t('appointmentForm.client.search')}
            onPress={clearClient}
          />
        }>
        <FormTextField
          control={control}
          name="name"
          icon="account-outline"
          label={t('appointmentForm.client.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          icon="phone-outline"
          label={t('appointmentForm.client.phone')}
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="email"
          icon="email-outline"
          label={t('appointmentForm.client.email')}
          hint={t('appointmentForm.client.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    );
  }
  if (!clientId) {
    return <ClientSearch form={form} entries={entries} />;
  }
  const entry = entries?.find(({id}) => id === clientId);
  const name = entry?.name ?? form.getValues('name');
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name || t('common.loading')}
        subtitle={entry && formatContact(entry)}
        trailing={
          <IconButton
            icon="swap-horizontal"
            color="primary"
            label={t('appointmentForm.client.change')}
            onPress={clearClient}
          />
        }
      />
    </ListCard>
  );
}

function ClientSearch({
  form,
  entries,
}: {
  form: AppointmentFormControls;
  entries: DirectoryEntry[] | undefined;
}) {
  const {t} = useTranslation();
  const {errors} = useFormState({control: form.control, name: 'clientId'});
  const [text, setText] = useState('');
  const index = useMemo(() => buildClientIndex(entries ?? []), [entries]);
  const query = text.trim();
  const matches = query
    ? searchClients(index, query).slice(0, MAX_MATCH_COUNT)
    : [];
  const newName = NAME_QUERY.test(query) ? query : '';
  return (
    <Card>
      <TextField
        label={t('appointmentForm.client.title')}
        placeholder={t('appointmentForm.client.searchPlaceholder')}
        icon="magnify"
        value={text}
        onChangeText={setText}
        error={errors.clientId?.message}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {matches.length > 0 && (
        <View>
          {matches.map(({entry}) => (
            <ListRow
              key={entry.id}
              leading={<Avatar name={entry.name} />}
              title={entry.name}
              subtitle={
                entry.archivedAt
                  ? t('appointmentForm.client.archived')
                  : formatContact(entry)
              }
              onPress={() => changeValues(form, {clientId: entry.id})}
            />
          ))}
        </View>
      )}
      <Button
        variant="text"
        icon="account-plus-outline"
        label={
          newName
            ? t('appointmentForm.client.addNamed', {name: newName})
            : t('appointmentForm.client.add')
        }
        onPress={() =>
          changeValues(form, {clientId: '', isNewClient: true, name: newName})
        }
      />
    </Card>
  );
}

function formatContact({phone, email}: DirectoryEntry): string | null {
  return phone ? formatPhone(phone) : email;
}
