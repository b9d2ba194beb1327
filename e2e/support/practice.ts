import {expect, type APIRequestContext} from '@playwright/test';
import {SERVER_URL} from './environment';

/** Every test starts at 09:41 on Tuesday 12 January 2027, on the server and in the browser. */
export const TODAY = '2027-01-12';
export const NOW = `${TODAY}T09:41:00Z`;

export async function setServerClock(request: APIRequestContext, now: string) {
  await request.put(`${SERVER_URL}/dev/clock`, {data: {now}});
}

/** A new account, and the API as its therapist. */
export async function createAccount(
  request: APIRequestContext,
  options: {subscriptionStatus?: string; withSampleData?: boolean} = {},
) {
  const account = await (
    await request.post(`${SERVER_URL}/dev/accounts`, {data: options})
  ).json();
  const credentials = {email: account.email, password: account.password};
  const {token} = await (
    await request.post(`${SERVER_URL}/auth/sign-in`, {data: credentials})
  ).json();

  const headers = {Authorization: `Bearer ${token}`};

  async function callApi(method: string, path: string, data?: object) {
    const response = await request.fetch(SERVER_URL + path, {
      method,
      data,
      headers,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  return {
    ...credentials,
    id: account.id as string,
    bookingUrl: `${SERVER_URL}/book/${account.bookingSlug}`,
    get: (path: string) => callApi('GET', path),
    post: (path: string, data: object = {}) => callApi('POST', path, data),
    patch: (path: string, data: object) => callApi('PATCH', path, data),
    download: async (path: string) =>
      (await request.get(SERVER_URL + path, {headers})).body(),
    delete: (path: string) => callApi('DELETE', path),
    setSubscriptionStatus: (subscriptionStatus: string) =>
      request.patch(`${SERVER_URL}/dev/accounts/${account.id}`, {
        data: {subscriptionStatus},
      }),
  };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** An account with a clinic and home visits, open on weekdays 09:00–17:00, and one service. */
export async function createPractice(request: APIRequestContext) {
  const account = await createAccount(request);
  const openingHours = [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    start: '09:00',
    end: '17:00',
  }));
  const clinic = await account.post('/locations', {
    name: 'Walcot Clinic',
    type: 'clinic',
    address: '14 Walcot Street, Bath',
    travelBufferMin: 0,
    openingHours,
  });
  const homeVisit = await account.post('/locations', {
    name: 'Home visit',
    type: 'home',
    travelBufferMin: 30,
    openingHours,
  });
  const service = await account.post('/services', {
    name: 'Sports massage',
    durationMin: 60,
    pricePence: 5500,
  });

  const createClient = (fields: object = {}) =>
    account.post('/clients', {name: 'Tom Whitfield', ...fields});

  async function createAppointment({
    date = TODAY,
    time = '10:00',
    clientId = '',
    ...fields
  }: Record<string, unknown> = {}) {
    return account.post('/appointments', {
      clientId: clientId || (await createClient()).id,
      serviceId: service.id,
      locationId: clinic.id,
      start: `${date}T${time}:00Z`,
      ...fields,
    });
  }

  async function createCompletedAppointment(fields?: Record<string, unknown>) {
    const {id} = await createAppointment(fields);
    await account.post(`/appointments/${id}/start`);
    return account.post(`/appointments/${id}/complete`);
  }

  return {
    ...account,
    clinic,
    homeVisit,
    service,
    createClient,
    createAppointment,
    createCompletedAppointment,
  };
}

export type Practice = Awaited<ReturnType<typeof createPractice>>;
