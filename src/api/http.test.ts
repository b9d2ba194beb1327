import {AxiosError} from 'axios';
import {InMemoryServer} from '../../test/InMemoryServer';
import {createRequestSender} from './http';

const REQUEST = {method: 'POST', url: '/clients', data: {name: 'Ann Lee'}};

function createSender() {
  const server = new InMemoryServer();
  server.addRoute('POST /clients', () => ({}));
  const sendRequest = createRequestSender({
    serverUrl: '',
    httpTransport: server.transport,
  });
  const countKeys = () =>
    new Set(server.requests.map(({headers}) => headers['Idempotency-Key']))
      .size;
  return {server, sendRequest, countKeys};
}

test('a create that is repeated after no response keeps its Idempotency-Key', async () => {
  const {server, sendRequest, countKeys} = createSender();
  server.dropsResponses = true;
  await sendRequest(REQUEST).catch(() => {});
  server.dropsResponses = false;

  await sendRequest(REQUEST);

  expect(countKeys()).toBe(1);
});

test('a create that is repeated after success gets a new Idempotency-Key', async () => {
  const {sendRequest, countKeys} = createSender();
  await sendRequest(REQUEST);

  await sendRequest(REQUEST);

  expect(countKeys()).toBe(2);
});

test('a proxy’s page with status 200 is not taken for the server’s response', async () => {
  const {server, sendRequest} = createSender();
  server.addRoute('POST /clients', () => '<h1>Back soon</h1>');

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a call times out after 15 seconds', async () => {
  const httpTransport = jest.fn(() =>
    Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
  );

  const result = createRequestSender({serverUrl: '', httpTransport})(REQUEST);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(httpTransport).toHaveBeenCalledWith(
    expect.objectContaining({timeout: 15_000}),
  );
});
