import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useChangePasswordMutation} from '../../api/generated';
import {Card} from '../../components/Card';
import {Footnote} from '../../components/Footnote';
import {FormScreen} from '../../components/forms/FormScreen';
import {FormTextField} from '../../components/forms/TextField';

const MIN_PASSWORD_LENGTH = 10;

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const schema = z.object({
    currentPassword: z.string().min(1, t('account.password.currentRequired')),
    newPassword: z
      .string()
      .min(
        MIN_PASSWORD_LENGTH,
        t('account.password.tooShort', {count: MIN_PASSWORD_LENGTH}),
      ),
  });
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {currentPassword: '', newPassword: ''},
    resolver: zodResolver(schema),
  });

  return (
    <FormScreen
      title={t('account.password.title')}
      form={form}
      saveLabel={t('account.password.save')}
      savedMessage={t('account.password.changed')}
      onSave={passwords => changePassword(passwords).unwrap()}>
      <Card>
        <FormTextField
          secureTextEntry
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          icon="lock-outline"
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          secureTextEntry
          control={form.control}
          name="newPassword"
          label={t('account.password.new')}
          hint={t('account.password.newHint', {count: MIN_PASSWORD_LENGTH})}
          icon="key-outline"
          autoComplete="new-password"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Footnote>{t('account.password.note')}</Footnote>
    </FormScreen>
  );
}
