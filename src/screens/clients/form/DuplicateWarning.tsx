import {useNavigation} from '@react-navigation/native';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {
  findLikelyDuplicates,
  type IndexedClient,
} from '../../../utils/clientSearch';
import {
  parsePhone,
  type ClientFormOutput,
  type ClientFormValues,
} from './clientFormValues';

const MAX_WARNING_COUNT = 2;

interface DuplicateWarningProps {
  control: Control<ClientFormValues, unknown, ClientFormOutput>;
  index: IndexedClient[];
}

/** It watches the fields itself, so that a keystroke does not re-render the whole form. */
export function DuplicateWarning({control, index}: DuplicateWarningProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [name, phone, email] = useWatch({
    control,
    name: ['name', 'phone', 'email'],
  });
  const duplicates = findLikelyDuplicates(index, {
    name,
    phone: parsePhone(phone),
    email: email.trim().toLowerCase(),
  });
  return duplicates
    .slice(0, MAX_WARNING_COUNT)
    .map(({entry, sharedDetail}) => (
      <Banner
        key={entry.id}
        tone="warning"
        icon="account-multiple-outline"
        title={t(`clients.duplicates.${sharedDetail}`, {name: entry.name})}
        message={t('clients.duplicates.open')}
        onPress={() =>
          navigation.navigate('ClientDetail', {clientId: entry.id})
        }
      />
    ));
}
