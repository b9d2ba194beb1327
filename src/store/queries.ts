/** Hooks that read the phone's copy of the practice. Each returns a `Query` for `QueryState`. */
import {useEffect, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import type {AppointmentResponse, ClientRecord} from '../api/generated';
import type {IndexedClient} from '../utils/clientSearch';
import {useAppDispatch, useAppSelector} from './hooks';
import {selectAppointments, selectClientIndex} from './selectors';
import {recordClosed} from './slices/records';
import {loadDirectory} from './sync/changesFeed';
import {downloadRecord, openRecord} from './sync/clientRecords';
import {syncPractice} from './sync/syncPractice';

export interface Query<Data> {
  data?: Data;
  /** Why there is no `data`. */
  error?: unknown;
  /** True until the phone's own storage has been read, which is too brief for a skeleton. */
  isReadingStorage?: boolean;
  refetch(): unknown;
}

export function useDirectory(): Query<IndexedClient[]> {
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectClientIndex);
  const error = useAppSelector(({status}) =>
    data ? undefined : (status.syncError ?? status.downloadError),
  );
  useEffect(() => {
    dispatch(loadDirectory());
  }, [dispatch]);
  return {data, error, refetch: () => dispatch(syncPractice())};
}

export function useClientRecord(clientId: string): Query<ClientRecord> {
  const dispatch = useAppDispatch();
  const {record, error, isReadingStorage} = useAppSelector(({records}) => {
    const entry = records[clientId];
    return {
      record: entry?.record,
      error: entry?.record ? undefined : entry?.error,
      isReadingStorage: entry?.isReadingStorage ?? true,
    };
  }, shallowEqual);
  const storedAppointments = useAppSelector(
    state =>
      selectAppointments(state).filter(
        appointment => appointment.clientId === clientId,
      ),
    shallowEqual,
  );
  useEffect(() => {
    dispatch(openRecord(clientId));
    return () => {
      dispatch(recordClosed(clientId));
    };
  }, [dispatch, clientId]);

  // The schedule's copies include what was done offline.
  const data = useMemo(() => {
    const storedById = new Map(
      storedAppointments.map(appointment => [appointment.id, appointment]),
    );
    return (
      record && {
        ...record,
        appointments: record.appointments.map(
          appointment => storedById.get(appointment.id) ?? appointment,
        ),
      }
    );
  }, [record, storedAppointments]);

  return {
    data,
    error,
    isReadingStorage,
    refetch: () => dispatch(downloadRecord(clientId)),
  };
}

export interface VisitIds {
  appointmentId: string;
  clientId: string;
}

export interface Visit {
  appointment: AppointmentResponse;
  /** Undefined while the record loads, or offline before it was ever downloaded. */
  record?: ClientRecord;
}

/** An appointment with its client's record. */
export function useVisit({appointmentId, clientId}: VisitIds): Query<Visit> {
  const dispatch = useAppDispatch();
  const storedAppointment = useAppSelector(state =>
    selectAppointments(state).find(({id}) => id === appointmentId),
  );
  // A merge can move the appointment to another client after the route was created.
  const currentClientId = storedAppointment?.clientId ?? clientId;
  const {data: record, ...query} = useClientRecord(currentClientId);
  const appointment =
    storedAppointment ??
    record?.appointments.find(({id}) => id === appointmentId);

  // A record that was already open can predate the appointment that a notification links to.
  const isRecordOutdated = record !== undefined && !appointment;
  useEffect(() => {
    if (isRecordOutdated) {
      dispatch(downloadRecord(currentClientId));
    }
  }, [dispatch, currentClientId, isRecordOutdated]);

  // Waiting for the stored record keeps a visit from ever showing without its alerts.
  const data = useMemo(
    () =>
      appointment && !query.isReadingStorage
        ? {appointment, record}
        : undefined,
    [appointment, record, query.isReadingStorage],
  );
  return {...query, data};
}

export function getVisitIds(appointment: AppointmentResponse): VisitIds {
  return {appointmentId: appointment.id, clientId: appointment.clientId};
}
