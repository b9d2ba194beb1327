import {StyleSheet} from 'react-native';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card, ListCard} from '../../components/Card';
import {FormTextField} from '../../components/forms/TextField';
import {Avatar} from '../../components/IconCircle';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useDirectory} from '../../store/queries';
import {findEntry} from '../../utils/clientSearch';
import {changeValues, type AppointmentFormControls} from './appointmentValues';
import {ClientSearch, formatContact} from './ClientSearch';

export function ClientCard({form}: {form: AppointmentFormControls}) {
  const {t} = useTranslation();
  const {control} = form;
  const {data: index = []} = useDirectory();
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
    return <ClientSearch form={form} index={index} />;
  }
  const entry = findEntry(index, clientId);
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
            style={styles.changeButton}
          />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({changeButton: {marginHorizontal: -10}});
