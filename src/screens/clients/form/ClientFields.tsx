import type {ReactNode} from 'react';
import {Controller, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {FormTextField, TextField} from '../../../components/forms/TextField';
import {
  insertDateSlashes,
  type ClientFormOutput,
  type ClientFormValues,
} from './clientFormValues';

interface ClientFieldsProps {
  form: UseFormReturn<ClientFormValues, unknown, ClientFormOutput>;
  /** Shown below the name, phone and email. */
  warning: ReactNode;
}

export function ClientFields({form, warning}: ClientFieldsProps) {
  const {t} = useTranslation();
  // Autofill would offer the therapist's own details.
  const bindField = (name: keyof ClientFormValues) => ({
    control: form.control,
    name,
    label: t(`clients.fields.${name}`),
    autoComplete: 'off' as const,
  });
  const bindNextField = (name: keyof ClientFormValues) => ({
    enterKeyHint: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: () => form.setFocus(name),
  });

  return (
    <>
      <Card title={t('clients.sections.contact')}>
        <FormTextField
          {...bindField('name')}
          {...bindNextField('phone')}
          icon="account-outline"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          {...bindField('phone')}
          {...bindNextField('email')}
          icon="phone-outline"
          inputMode="tel"
        />
        <FormTextField
          {...bindField('email')}
          {...bindNextField('dob')}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {warning}
        <Controller
          control={form.control}
          name="dob"
          render={({field, fieldState}) => (
            <TextField
              ref={field.ref}
              label={t('clients.fields.dob')}
              placeholder={t('clients.form.placeholders.dob')}
              icon="cake-variant-outline"
              inputMode="numeric"
              autoComplete="off"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={text => field.onChange(insertDateSlashes(text))}
              onBlur={field.onBlur}
            />
          )}
        />
      </Card>
      <Card title={t('clients.sections.homeVisits')}>
        <FormTextField
          {...bindField('address')}
          multiline
          icon="map-marker-outline"
          autoCapitalize="words"
        />
        <FormTextField
          {...bindField('accessNotes')}
          multiline
          icon="door"
          placeholder={t('clients.form.placeholders.accessNotes')}
        />
      </Card>
      <Card title={t('clients.sections.care')}>
        <FormTextField
          {...bindField('emergencyContact')}
          multiline
          icon="account-heart-outline"
          placeholder={t('clients.form.placeholders.emergencyContact')}
        />
        <FormTextField
          {...bindField('gp')}
          multiline
          icon="stethoscope"
          placeholder={t('clients.form.placeholders.gp')}
        />
        <FormTextField
          {...bindField('preferences')}
          multiline
          icon="hand-heart-outline"
          placeholder={t('clients.form.placeholders.preferences')}
        />
        <FormTextField
          {...bindField('notes')}
          multiline
          icon="note-text-outline"
          placeholder={t('clients.form.placeholders.notes')}
        />
      </Card>
    </>
  );
}
