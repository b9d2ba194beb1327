import type {FakePhone} from './fakePhone';
import {launchSignedInApp, pressControl} from './renderApp';
import {ServerError} from './ServerError';

/** Signs in and presses the Settings row whose name starts with `title`. */
export async function openSetting(
  phone: FakePhone,
  title: string,
): Promise<void> {
  await launchSignedInApp(phone);
  await pressControl('Settings', 'tab');
  await pressControl(new RegExp(`^${title}`));
}

export function refuseField(
  phone: FakePhone,
  route: string,
  field: string,
  message: string,
): void {
  phone.server.addRoute(route, () => {
    throw new ServerError(422, {
      code: 'invalid_input',
      message,
      fields: {[field]: message},
    });
  });
}
