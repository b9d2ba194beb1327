import type {BusyBlockResponse} from '../src/api/generated';
import type {FakePhone} from './fakePhone';
import {launchSignedInApp, pressControl} from './renderApp';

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

export function serveBusyBlocks(
  {server}: FakePhone,
  busyBlocks: BusyBlockResponse[],
): void {
  server.addRoute('GET /schedule', () => ({
    appointments: server.data.appointments,
    busyBlocks,
  }));
  server.addRoute('GET /busy-blocks', () => ({
    items: busyBlocks,
    nextCursor: null,
  }));
}

export async function openCalendar(phone: FakePhone): Promise<void> {
  await launchSignedInApp(phone);
  await pressControl('Calendar', 'tab');
}
