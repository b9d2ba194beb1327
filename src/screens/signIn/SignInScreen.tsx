import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {zodResolver} from '@hookform/resolvers/zod';
import {z} from 'zod';
import {getErrorMessage} from '../../api/errors';
import {Banner} from '../../components/Banner';
import {BrandedScreen} from '../../components/BrandedScreen';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/forms/TextField';
import {Text} from '../../components/Text';
import {ToastHost} from '../../components/ToastHost';
import {useSessionManager} from '../../context/SessionContext';
import type {SessionEndReason} from '../../store/types';
import {ForgotPasswordSheet} from './ForgotPasswordSheet';

export function SignInScreen({endReason}: {endReason?: SessionEndReason}) {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isResetVisible, setIsResetVisible] = useState(false);
  const schema = z.object({
    email: z.string().trim().min(1, t('signIn.emailRequired')),
    password: z.string().min(1, t('signIn.passwordRequired')),
  });
  const {control, handleSubmit, setFocus, getValues, formState} = useForm({
    defaultValues: {email: '', password: ''},
    resolver: zodResolver(schema),
  });

  const submitForm = handleSubmit(async credentials => {
    setErrorMessage(undefined);
    try {
      await sessionManager.signIn(credentials);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <>
      <BrandedScreen>
        {endReason === 'token_refused' && (
          <Banner tone="primary" message={t('signIn.sessionEnded')} />
        )}
        {endReason === 'account_deleted' && (
          <Banner tone="success" message={t('signIn.accountDeleted')} />
        )}
        <Card>
          <Text role="heading" variant="title">
            {t('signIn.title')}
          </Text>
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.email')}
            icon="email-outline"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormTextField
            control={control}
            name="password"
            label={t('signIn.password')}
            icon="lock-outline"
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => formState.isSubmitting || submitForm()}
          />
          {!!errorMessage && <Banner tone="error" title={errorMessage} />}
          <Button
            label={t('signIn.title')}
            isBusy={formState.isSubmitting}
            onPress={submitForm}
          />
          <Button
            variant="text"
            label={t('signIn.forgotPassword')}
            onPress={() => setIsResetVisible(true)}
          />
        </Card>
      </BrandedScreen>
      <ForgotPasswordSheet
        isVisible={isResetVisible}
        initialEmail={getValues('email')}
        onClose={() => setIsResetVisible(false)}
      />
      <ToastHost />
    </>
  );
}
