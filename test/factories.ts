import type {
  AppointmentResponse,
  BusyBlockResponse,
  ClientResponse,
  DirectoryEntry,
  Practice,
  SoapNoteResponse,
} from '../src/api/generated';
import {EMPTY_NOTE_CONTENT} from '../src/store/slices/drafts';

/** Tuesday 12 January 2027. */
export const NOW = '2027-01-12T09:41:00Z';
export const CLIENT_ID = 'c1';
export const APPOINTMENT_ID = 'a1';

export function buildPractice(
  account: Partial<Practice['account']> = {},
): Practice {
  const openingHours = [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    start: '09:00',
    end: '17:00',
  }));
  return {
    account: {
      id: 'therapist-1',
      email: 'maya@example.com',
      displayName: 'Maya Ellis',
      practiceName: 'Maya Ellis Massage',
      timezone: 'Europe/London',
      bookingSlug: 'maya-ellis',
      bookingUrl: 'https://handspan.test/book/maya-ellis',
      subscriptionStatus: 'active',
      phone: null,
      address: null,
      qualifications: null,
      membershipNumber: null,
      lockEnabled: false,
      activityEmailsEnabled: true,
      clientRemindersEnabled: true,
      ...account,
    },
    locations: [
      {
        id: 'clinic',
        name: 'Walcot Clinic',
        type: 'clinic',
        address: '14 Walcot Street',
        travelBufferMin: 0,
        active: true,
        openingHours,
      },
      {
        id: 'home',
        name: 'Home visit',
        type: 'home',
        address: null,
        travelBufferMin: 30,
        active: true,
        openingHours,
      },
    ],
    services: [
      {
        id: 'sports',
        name: 'Sports massage',
        durationMin: 60,
        pricePence: 5500,
        active: true,
      },
    ],
    limits: {
      maxAppointmentsPerDay: null,
      maxMinutesPerDay: 300,
      minBreakMin: 15,
      maxDaysPerWeek: null,
    },
    phrases: {
      subjective: ['No change'],
      objective: ['Tight'],
      assessment: ['Responded well'],
      plan: ['Rest today'],
    },
    cardPaymentsEnabled: true,
  };
}

export function buildClient(
  fields: Partial<ClientResponse> = {},
): ClientResponse {
  return {
    id: CLIENT_ID,
    name: 'Tom Whitfield',
    email: null,
    phone: null,
    dob: null,
    notes: null,
    address: null,
    accessNotes: null,
    emergencyContact: null,
    gp: null,
    preferences: null,
    createdAt: '2026-08-01T09:00:00Z',
    archivedAt: null,
    ...fields,
  };
}

export function buildDirectoryEntry(
  fields: Partial<DirectoryEntry> = {},
): DirectoryEntry {
  const {id, name, email, phone, createdAt, archivedAt} = buildClient(fields);
  return {
    id,
    name,
    email,
    phone,
    createdAt,
    archivedAt,
    lastVisitAt: fields.lastVisitAt ?? null,
    nextVisitAt: fields.nextVisitAt ?? null,
    alertCount: fields.alertCount ?? 0,
    duePence: fields.duePence ?? 0,
  };
}

export function buildBusyBlock(
  fields: Partial<BusyBlockResponse> = {},
): BusyBlockResponse {
  return {
    id: 'b1',
    start: '2027-01-12T12:00:00Z',
    end: '2027-01-12T13:00:00Z',
    source: 'manual',
    label: null,
    ...fields,
  };
}

export function buildAppointment({
  start = '2027-01-12T10:00:00Z',
  durationMin = 60,
  ...fields
}: Partial<AppointmentResponse> = {}): AppointmentResponse {
  return {
    id: APPOINTMENT_ID,
    clientId: CLIENT_ID,
    clientName: 'Tom Whitfield',
    serviceId: 'sports',
    serviceName: 'Sports massage',
    locationId: 'clinic',
    locationName: 'Walcot Clinic',
    locationType: 'clinic',
    travelBufferMin: 0,
    start,
    end: new Date(Date.parse(start) + durationMin * 60_000).toISOString(),
    durationMin,
    pricePence: 5500,
    status: 'booked',
    source: 'app',
    note: null,
    address: null,
    accessNotes: null,
    bookingPhone: null,
    limitOverride: false,
    lateCancellation: false,
    sessionStartedAt: null,
    sessionResumedAt: null,
    sessionElapsedSec: 0,
    noteState: 'none',
    paymentState: 'unpaid',
    paidPence: 0,
    intakeState: 'missing',
    alertCount: 0,
    hasClash: false,
    ...fields,
  };
}

export function buildNote(
  fields: Partial<SoapNoteResponse> = {},
): SoapNoteResponse {
  return {
    ...EMPTY_NOTE_CONTENT,
    id: `note-${fields.appointmentId ?? APPOINTMENT_ID}`,
    appointmentId: APPOINTMENT_ID,
    clientId: CLIENT_ID,
    version: 1,
    addenda: [],
    updatedAt: NOW,
    signedAt: null,
    signedBy: null,
    ...fields,
  };
}
