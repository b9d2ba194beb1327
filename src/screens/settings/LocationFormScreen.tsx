import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  useCreateLocationMutation,
  useUpdateLocationMutation,
  type OpeningInterval,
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
  DEFAULT_TIMES,
  findDayError,
  listDayTimes,
  replaceDayTimes,
  WEEKDAYS,
} from './hours/openingHours';
import {Stepper} from './Stepper';

const LOCATION_TYPES = ['clinic', 'home', 'mobile'] as const;
const TRAVEL_BUFFER_RANGE = {min: 0, max: 120, step: 5};
const DEFAULT_TRAVEL_BUFFER_MIN = 30;
const DEFAULT_HOURS = replaceDayTimes([], [1, 2, 3, 4, 5], [DEFAULT_TIMES]);

export function LocationFormScreen({route}: ScreenProps<'LocationForm'>) {
  const {t} = useTranslation();
  const location = usePractice().locations.find(
    ({id}) => id === route.params?.locationId,
  );
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const schema = z
    .object({
      name: z.string().trim().min(1, t('settings.locations.nameRequired')),
      type: z.enum(LOCATION_TYPES),
      address: z.string(),
      travelBufferMin: z.number(),
      active: z.boolean(),
      openingHours: z
        .custom<OpeningInterval[]>()
        .refine(
          hours =>
            !WEEKDAYS.some(weekday =>
              findDayError(listDayTimes(hours, weekday)),
            ),
          t('settings.hours.invalid'),
        ),
    })
    // The form hides whichever of these two fields does not apply to the type.
    .transform(values =>
      values.type === 'clinic'
        ? {...values, travelBufferMin: 0}
        : {...values, address: null},
    );
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      name: location?.name ?? '',
      type: location?.type ?? 'clinic',
      address: location?.address ?? '',
      travelBufferMin:
        location && location.type !== 'clinic'
          ? location.travelBufferMin
          : DEFAULT_TRAVEL_BUFFER_MIN,
      active: location?.active ?? true,
      openingHours: location?.openingHours ?? DEFAULT_HOURS,
    },
    resolver: zodResolver(schema),
  });
  const {control} = form;
  const type = useController({control, name: 'type'}).field;
  const travelBuffer = useController({control, name: 'travelBufferMin'}).field;
  const active = useController({control, name: 'active'}).field;
  const hours = useController({control, name: 'openingHours'});

  const saveLocation = (values: z.output<typeof schema>) =>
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
