import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useUpdateAccountMutation} from '../../api/generated';
import {Banner} from '../../components/Banner';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {showFormError} from '../../components/forms/showFormError';
import {FormTextField} from '../../components/forms/TextField';
import {showToast} from '../../components/toasts';
import {usePractice} from '../../store/hooks';

export function BookingSlugSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {bookingSlug} = usePractice().account;
  const [updateAccount] = useUpdateAccountMutation();
  const schema = z.object({
    bookingSlug: z
      .string()
      .trim()
      .min(1, t('settings.bookingLink.slugRequired')),
  });
  const form = useForm({values: {bookingSlug}, resolver: zodResolver(schema)});

  const submitForm = form.handleSubmit(async values => {
    try {
      await updateAccount(values).unwrap();
      onClose();
      showToast(t('settings.bookingLink.changed'));
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <BottomSheet
      title={t('settings.bookingLink.change')}
      isVisible={isVisible}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="bookingSlug"
        label={t('settings.bookingLink.slug')}
        hint={t('settings.bookingLink.slugHint')}
        icon="link-variant"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Banner
        tone="warning"
        message={t('settings.bookingLink.changeWarning')}
      />
      <Button
        needsConnection
        label={t('settings.bookingLink.save')}
        disabled={!form.formState.isDirty}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
