import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useUpdateAccountMutation} from '../../api/generated';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/forms/FormScreen';
import {FormTextField} from '../../components/forms/TextField';
import {Text} from '../../components/Text';
import {usePractice} from '../../store/hooks';
import {formatPhone} from '../../utils/phones';

export function ProfileScreen() {
  const {t} = useTranslation();
  const {account} = usePractice();
  const [updateAccount] = useUpdateAccountMutation();
  const schema = z.object({
    displayName: z
      .string()
      .trim()
      .min(1, t('settings.profile.displayNameRequired')),
    practiceName: z
      .string()
      .trim()
      .min(1, t('settings.profile.practiceNameRequired')),
    phone: z.string(),
    address: z.string(),
    qualifications: z.string(),
    membershipNumber: z.string(),
  });
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      displayName: account.displayName,
      practiceName: account.practiceName,
      phone: account.phone ? formatPhone(account.phone) : '',
      address: account.address ?? '',
      qualifications: account.qualifications ?? '',
      membershipNumber: account.membershipNumber ?? '',
    },
    resolver: zodResolver(schema),
  });
  const {control} = form;

  return (
    <FormScreen
      title={t('settings.profile.title')}
      form={form}
      onSave={values => updateAccount(values).unwrap()}>
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label={t('settings.profile.displayName')}
          hint={t('settings.profile.displayNameHint')}
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="practiceName"
          label={t('settings.profile.practiceName')}
          icon="storefront-outline"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('settings.profile.phone')}
          hint={t('settings.profile.phoneHint')}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card title={t('settings.profile.receipts')}>
        <Text variant="label" color="textSecondary">
          {t('settings.profile.receiptsNote')}
        </Text>
        <FormTextField
          multiline
          control={control}
          name="address"
          label={t('settings.profile.address')}
          icon="map-marker-outline"
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormTextField
          multiline
          control={control}
          name="qualifications"
          label={t('settings.profile.qualifications')}
          placeholder={t('settings.profile.qualificationsPlaceholder')}
          icon="school-outline"
        />
        <FormTextField
          control={control}
          name="membershipNumber"
          label={t('settings.profile.membershipNumber')}
          hint={t('settings.profile.membershipNumberHint')}
          icon="card-account-details-outline"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
