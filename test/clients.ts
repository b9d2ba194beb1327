import type {AlertResponse, ClientResponse} from '../src/api/generated';
import {buildClient, CLIENT_ID, NOW} from './factories';
import {createFakePhone, type FakePhone} from './fakePhone';
import {advanceTime, launchSignedInApp, pressControl} from './renderApp';
import {findById} from './serverRoutes';

export function buildAllergyAlert(
  fields: Partial<AlertResponse> = {},
): AlertResponse {
  return {
    id: 'alert-1',
    clientId: CLIENT_ID,
    level: 'allergy',
    title: 'Nut oils',
    details: null,
    dueDate: null,
    intakeFormId: null,
    createdAt: NOW,
    resolvedAt: null,
    ...fields,
  };
}

/** A phone whose server holds `clients`, and stores new and edited ones. */
export function createPhoneWithClients(
  ...clients: Partial<ClientResponse>[]
): FakePhone {
  const phone = createFakePhone();
  const {server} = phone;
  server.clients = clients.map(buildClient);
  server.addRoute('POST /clients', ({body}) => {
    const client = buildClient({id: 'new-client', ...body});
    server.clients.push(client);
    return client;
  });
  server.addRoute('PATCH /clients/:id', ({params, body}) =>
    Object.assign(
      findById(server.clients, params.id),
      'archived' in body ? {archivedAt: body.archived ? NOW : null} : body,
    ),
  );
  return phone;
}

export async function openClientsTab(phone: FakePhone): Promise<void> {
  await launchSignedInApp(phone);
  await pressControl('Clients', 'tab');
}

export async function openDefaultClient(phone: FakePhone): Promise<void> {
  await openClientsTab(phone);
  await pressControl(/Tom Whitfield/);
}

export async function chooseClientAction(name: RegExp): Promise<void> {
  await pressControl('More');
  await pressControl(name);
  // The action starts only once the menu has closed.
  await advanceTime();
}
