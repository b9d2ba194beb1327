import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import type {PropsWithChildren, ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useAppDispatch} from '../../store/hooks';
import {syncPractice} from '../../store/sync/syncPractice';
import {closeScreen} from '../../utils/closeScreen';
import {Button} from '../Button';
import {Header} from '../Header';
import {Screen} from '../Screen';
import {showToast} from '../toasts';
import {showFormError} from './showFormError';
import {useDiscardGuard} from './useDiscardGuard';

interface FormScreenProps<
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Goes below the header's title row. */
  headerContent?: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel?: string;
  savedMessage?: string;
  onSave(values: Output): Promise<unknown>;
}

/** A form with a pinned Save button. It goes back once the phone's copy includes the change. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  subtitle,
  headerContent,
  form,
  saveLabel,
  savedMessage,
  onSave,
  children,
}: FormScreenProps<Values, Output>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {isDirty} = useFormState({control: form.control});
  const allowLeaving = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async values => {
    try {
      await onSave(values);
    } catch (error) {
      showFormError(form, error);
      return;
    }
    allowLeaving();
    await dispatch(syncPractice());
    showToast(savedMessage ?? t('common.saved'));
    closeScreen(navigation);
  });

  return (
    <Screen
      header={
        <Header title={title} subtitle={subtitle}>
          {headerContent}
        </Header>
      }
      footer={
        <Button
          fill
          needsConnection
          label={saveLabel ?? t('common.save')}
          onPress={submitForm}
        />
      }>
      {children}
    </Screen>
  );
}
