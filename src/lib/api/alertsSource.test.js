import { once } from 'node:events';
import { createServer } from 'node:http';
import { createAlertsSource } from './alertsSource';

// The React Native build of axios needs XMLHttpRequest, which Jest lacks.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const EMPTY_LIST = JSON.stringify({ updatedAt: null, alerts: [] });

let server;
let timeoutController;

async function createSourceWithServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createAlertsSource(`http://127.0.0.1:${server.address().port}`);
}

beforeEach(() => {
  timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
});

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

test('the alerts request carries only the region', async () => {
  let receivedRequest;
  const source = await createSourceWithServer((request, response) => {
    receivedRequest = request;
    response.end(EMPTY_LIST);
  });

  await source.fetchAlerts('GB');

  expect(receivedRequest).toMatchObject({ method: 'GET', url: '/alerts?region=GB' });
  expect(Object.keys(receivedRequest.headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
});

test("a captive portal's HTML with status 200 is rejected", async () => {
  const source = await createSourceWithServer((_, response) =>
    response.end('<html>Sign in</html>'),
  );

  await expect(source.fetchAlerts('GB')).rejects.toThrow('Expected object');
});

test('status 500 is rejected', async () => {
  const source = await createSourceWithServer((_, response) =>
    response.writeHead(500).end(EMPTY_LIST),
  );

  await expect(source.fetchAlerts('GB')).rejects.toThrow('500');
});

test('a reply that never ends is aborted by a 10-second timeout', async () => {
  const source = await createSourceWithServer((_, response) =>
    response.write('{', () => timeoutController.abort()),
  );

  await expect(source.fetchAlerts('GB')).rejects.toThrow('canceled');
  expect(AbortSignal.timeout).toHaveBeenCalledWith(10_000);
});
