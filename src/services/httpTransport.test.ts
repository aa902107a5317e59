import axios, { AxiosError } from 'axios';
import { createHttpTransport } from './httpTransport';

function sendRequest(adapter) {
  axios.defaults.adapter = adapter;
  return createHttpTransport('https://api.example.com')({
    method: 'get',
    route: '/exams/{id}',
    path: { id: 'a/b' },
    headers: {},
  });
}

function echoRequest(config) {
  return Promise.resolve({ status: 200, headers: { 'x-request-id': '1' }, data: config });
}

test('path parameters are encoded', async () => {
  expect(await sendRequest(echoRequest)).toMatchObject({ url: '/exams/a%2Fb' });
});

test('a request times out after 15 seconds', async () => {
  expect(await sendRequest(echoRequest)).toMatchObject({ timeout: 15_000 });
});

test.each([
  ['timeout', 'ECONNABORTED', undefined],
  ['unreachable', 'ERR_NETWORK', undefined],
  ['unreachable', 'ERR_BAD_RESPONSE', { status: 502, data: '<html>' }],
  ['exam_closed', 'ERR_BAD_REQUEST', { status: 409, data: { code: 'exam_closed' } }],
])('the error code is %s for the axios error %s', async (code, axiosCode, response) => {
  const error = new AxiosError('Request failed', axiosCode, undefined, undefined, response);
  await expect(sendRequest(() => Promise.reject(error))).rejects.toMatchObject({ code });
});

test('a captive portal’s page is not a response', async () => {
  const servePortal = async () => ({ status: 200, headers: {}, data: '<html>' });
  await expect(sendRequest(servePortal)).rejects.toMatchObject({ code: 'unreachable' });
});
