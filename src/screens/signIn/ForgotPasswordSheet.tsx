import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {createRequestSender} from '../../api/http';
import {Banner} from '../../components/Banner';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {showFormError} from '../../components/forms/showFormError';
import {FormTextField} from '../../components/forms/TextField';
import {Text} from '../../components/Text';
import {useAdapters} from '../../context/AdaptersContext';

interface ForgotPasswordSheetProps {
  isVisible: boolean;
  initialEmail: string;
  onClose(): void;
}

export function ForgotPasswordSheet({
  isVisible,
  initialEmail,
  onClose,
}: ForgotPasswordSheetProps) {
  const {t} = useTranslation();
  const adapters = useAdapters();
  const [recipient, setRecipient] = useState<string>();
  const schema = z.object({
    email: z.string().trim().min(1, t('signIn.emailRequired')),
  });
  const form = useForm({
    values: {email: initialEmail},
    resolver: zodResolver(schema),
  });
  const {isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async data => {
    try {
      // There is no store before sign-in, so the generated hooks are unavailable.
      await createRequestSender(adapters)({
        method: 'POST',
        url: '/auth/password-reset',
        data,
      });
      setRecipient(data.email);
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <BottomSheet
      title={t('signIn.reset.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setRecipient(undefined)}>
      {recipient ? (
        <>
          <Banner
            tone="success"
            icon="email-check-outline"
            title={t('signIn.reset.sentTitle')}
            message={t('signIn.reset.sentMessage', {email: recipient})}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <Text color="textSecondary">{t('signIn.reset.message')}</Text>
          <FormTextField
            control={form.control}
            name="email"
            label={t('signIn.reset.email')}
            icon="email-outline"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => isSubmitting || submitForm()}
          />
          <Button
            label={t('signIn.reset.send')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </BottomSheet>
  );
}
