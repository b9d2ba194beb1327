import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AppointmentResponse} from '../../api/generated';
import {LOCATION_ICONS} from '../../components/AppointmentChips';
import {Card} from '../../components/Card';
import {SelectField} from '../../components/forms/SelectField';
import {FormTextField} from '../../components/forms/TextField';
import {usePractice} from '../../store/hooks';
import {summarizeService} from '../settings/summaries';
import {
  changeValues,
  type AppointmentFormControls,
  type AppointmentValues,
} from './appointmentValues';
import {AddressPrefill, TreatmentPrefill} from './clientPrefills';

interface TreatmentCardProps {
  form: AppointmentFormControls;
  appointment: AppointmentResponse | undefined;
  /** False once the visit has begun, when only its address can change. */
  isMovable: boolean;
  /** Whether the service and location follow the client's history until one is chosen. */
  prefillsTreatment: boolean;
}

/** The service, the location and, away from a clinic, the address. */
export function TreatmentCard({
  form,
  appointment,
  isMovable,
  prefillsTreatment,
}: TreatmentCardProps) {
  const {t} = useTranslation();
  const practice = usePractice();
  const {control} = form;
  const {errors} = useFormState({control, name: ['serviceId', 'locationId']});
  const [clientId, serviceId, locationId] = useWatch({
    control,
    name: ['clientId', 'serviceId', 'locationId'],
  });
  const [hasChosen, setHasChosen] = useState(false);

  function chooseTreatment(changes: Partial<AppointmentValues>) {
    setHasChosen(true);
    changeValues(form, changes);
  }

  // An appointment keeps the terms that it was booked on, even if they have since been withdrawn.
  const services = practice.services
    .map(service =>
      service.id === appointment?.serviceId
        ? {
            ...service,
            active: true,
            durationMin: appointment.durationMin,
            pricePence: appointment.pricePence,
          }
        : service,
    )
    .filter(({active}) => active);
  const locations = practice.locations
    .map(location =>
      location.id === appointment?.locationId
        ? {...location, active: true, type: appointment.locationType}
        : location,
    )
    .filter(({active}) => active);
  const serviceOptions = services.map(service => ({
    value: service.id,
    label: service.name,
    description: summarizeService(service),
  }));
  const locationType =
    locations.find(({id}) => id === locationId)?.type ?? 'clinic';
  const isAway = locationType !== 'clinic';

  if (!isMovable && !isAway) {
    return null;
  }
  return (
    <Card>
      {prefillsTreatment && !hasChosen && !!clientId && (
        <TreatmentPrefill form={form} clientId={clientId} />
      )}
      {isMovable && (
        <>
          <SelectField
            label={t('appointmentForm.service')}
            icon="spa-outline"
            options={serviceOptions}
            value={serviceId}
            hint={
              serviceOptions.find(({value}) => value === serviceId)?.description
            }
            error={errors.serviceId?.message}
            onChange={value => chooseTreatment({serviceId: value})}
          />
          <SelectField
            label={t('appointmentForm.location')}
            icon={LOCATION_ICONS[locationType]}
            options={locations.map(({id, name, type, address}) => ({
              value: id,
              label: name,
              description: address ?? undefined,
              icon: LOCATION_ICONS[type],
            }))}
            value={locationId}
            error={errors.locationId?.message}
            onChange={value => chooseTreatment({locationId: value})}
          />
        </>
      )}
      {isAway && (
        <>
          {!!clientId && <AddressPrefill form={form} clientId={clientId} />}
          <FormTextField
            control={control}
            name="address"
            multiline
            icon="map-marker-outline"
            label={t('appointmentForm.address')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="accessNotes"
            multiline
            icon="key-outline"
            label={t('appointmentForm.accessNotes')}
            placeholder={t('appointmentForm.accessNotesPlaceholder')}
          />
        </>
      )}
    </Card>
  );
}
