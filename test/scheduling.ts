import type {BusyBlockResponse} from '../src/api/generated';
import type {FakePhone} from './fakePhone';
import {launchSignedInApp, pressControl} from './renderApp';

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
