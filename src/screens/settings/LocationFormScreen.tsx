import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {
  useCreateLocationMutation,
  useUpdateLocationMutation,
} from '../../api/generated';
import {LOCATION_ICONS} from '../../components/AppointmentChips';
import {Banner} from '../../components/Banner';
import {Card, ListCard, SectionTitle} from '../../components/Card';
import {FormScreen} from '../../components/forms/FormScreen';
import {SelectField} from '../../components/forms/SelectField';
import {FormTextField} from '../../components/forms/TextField';
import {SwitchRow} from '../../components/ListRow';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/routes';
import {usePractice} from '../../store/hooks';
import {HoursEditor} from './hours/HoursEditor';
import {
  getLocationValues,
  LOCATION_TYPES,
  locationSchema,
  TRAVEL_BUFFER_RANGE,
} from './locationValues';
import {Stepper} from './Stepper';

export function LocationFormScreen({route}: ScreenProps<'LocationForm'>) {
  const {t} = useTranslation();
  const location = usePractice().locations.find(
    ({id}) => id === route.params?.locationId,
  );
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: getLocationValues(location),
    resolver: zodResolver(locationSchema),
  });
  const {control} = form;
  const type = useController({control, name: 'type'}).field;
  const travelBuffer = useController({control, name: 'travelBufferMin'}).field;
  const active = useController({control, name: 'active'}).field;
  const hours = useController({control, name: 'openingHours'});

  const saveLocation = (values: z.output<typeof locationSchema>) =>
    location
      ? updateLocation({
          locationId: location.id,
          locationPatch: values,
        }).unwrap()
      : createLocation(values).unwrap();

  return (
    <FormScreen
      title={t(`settings.locations.${location ? 'editTitle' : 'newTitle'}`)}
      form={form}
      savedMessage={t('settings.locations.saved')}
      onSave={saveLocation}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('settings.locations.name')}
          placeholder={t('settings.locations.namePlaceholder')}
          autoCapitalize="words"
        />
        <SelectField
          label={t('settings.locations.type')}
          icon={LOCATION_ICONS[type.value]}
          options={LOCATION_TYPES.map(value => ({
            value,
            label: t(`common.locationTypes.${value}`),
            description: t(`settings.locations.typeDetails.${value}`),
            icon: LOCATION_ICONS[value],
          }))}
          value={type.value}
          onChange={type.onChange}
        />
        {type.value === 'clinic' ? (
          <FormTextField
            multiline
            control={control}
            name="address"
            label={t('settings.locations.address')}
            hint={t('settings.locations.addressHint')}
            icon="map-marker-outline"
            autoComplete="street-address"
            autoCapitalize="words"
          />
        ) : (
          <Stack gap="xs">
            <Stepper
              {...TRAVEL_BUFFER_RANGE}
              label={t('settings.locations.travelBuffer')}
              caption={t('settings.locations.travelBuffer')}
              value={travelBuffer.value}
              formatValue={count => t('common.minutes', {count})}
              onChange={travelBuffer.onChange}
            />
            <Text variant="caption" color="textSecondary">
              {t('settings.locations.travelBufferDetail')}
            </Text>
          </Stack>
        )}
      </Card>
      <SectionTitle>{t('settings.hours.title')}</SectionTitle>
      {hours.fieldState.error && (
        <Banner tone="error" title={hours.fieldState.error.message} />
      )}
      <HoursEditor hours={hours.field.value} onChange={hours.field.onChange} />
      {location && (
        <ListCard>
          <SwitchRow
            title={t('settings.locations.active')}
            subtitle={t('settings.locations.activeDetail')}
            value={active.value}
            onChange={active.onChange}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}
