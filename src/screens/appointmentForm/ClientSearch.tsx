import {useState} from 'react';
import {View} from 'react-native';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {DirectoryEntry} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TextField} from '../../components/forms/TextField';
import {Avatar} from '../../components/IconCircle';
import {ListRow} from '../../components/ListRow';
import {searchClients, type IndexedClient} from '../../utils/clientSearch';
import {formatPhone} from '../../utils/phones';
import {changeValues, type AppointmentFormControls} from './appointmentValues';

const MAX_MATCH_COUNT = 5;
/** A query that could be a name, and not part of a phone number or an email address. */
const NAME_QUERY = /^[^\d@]+$/;

export function ClientSearch({
  form,
  index,
}: {
  form: AppointmentFormControls;
  index: IndexedClient[];
}) {
  const {t} = useTranslation();
  const {errors} = useFormState({control: form.control, name: 'clientId'});
  const [text, setText] = useState('');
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

export function formatContact({phone, email}: DirectoryEntry): string | null {
  return phone ? formatPhone(phone) : email;
}
