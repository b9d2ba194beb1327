import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {z} from 'zod';
import {
  useCreateServiceMutation,
  useUpdateServiceMutation,
} from '../../api/generated';
import {Card, ListCard} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Footnote} from '../../components/Footnote';
import {FormScreen} from '../../components/forms/FormScreen';
import {FormTextField} from '../../components/forms/TextField';
import {SwitchRow} from '../../components/ListRow';
import {Row, Stack} from '../../components/Stack';
import type {ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {getServiceValues, serviceSchema} from './serviceValues';

const COMMON_DURATIONS_MIN = [30, 45, 60, 90];

export function ServiceFormScreen({route}: ScreenProps<'ServiceForm'>) {
  const {t} = useTranslation();
  const service = usePractice().services.find(
    ({id}) => id === route.params?.serviceId,
  );
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: getServiceValues(service),
    resolver: zodResolver(serviceSchema),
  });
  const {control} = form;
  const active = useController({control, name: 'active'}).field;
  const durationText = form.watch('durationMin');

  const setDuration = (durationMin: number) =>
    form.setValue('durationMin', String(durationMin), {
      shouldDirty: true,
      shouldValidate: true,
    });
  const saveService = (values: z.output<typeof serviceSchema>) =>
    service
      ? updateService({serviceId: service.id, servicePatch: values}).unwrap()
      : createService(values).unwrap();

  return (
    <FormScreen
      title={t(`settings.services.${service ? 'editTitle' : 'newTitle'}`)}
      form={form}
      savedMessage={t('settings.services.saved')}
      onSave={saveService}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('settings.services.name')}
          placeholder={t('settings.services.namePlaceholder')}
          icon="spa-outline"
        />
        <Stack gap="xs">
          <FormTextField
            control={control}
            name="durationMin"
            label={t('settings.services.duration')}
            icon="clock-outline"
            inputMode="numeric"
          />
          <Row wrap style={styles.chips}>
            {COMMON_DURATIONS_MIN.map(count => (
              <Chip
                key={count}
                role="radio"
                label={String(count)}
                accessibilityLabel={t('common.minutes', {count})}
                isSelected={durationText === String(count)}
                onPress={() => setDuration(count)}
              />
            ))}
          </Row>
        </Stack>
        <FormTextField
          control={control}
          name="pricePence"
          label={t('settings.services.price')}
          hint={t('settings.services.priceHint')}
          icon="currency-gbp"
          inputMode="decimal"
        />
      </Card>
      {service && (
        <>
          <ListCard>
            <SwitchRow
              title={t('settings.services.active')}
              subtitle={t('settings.services.activeDetail')}
              value={active.value}
              onChange={active.onChange}
            />
          </ListCard>
          <Footnote>{t('settings.services.editNote')}</Footnote>
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({chips: {rowGap: 0}});
