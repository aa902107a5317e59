import { expect } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { API_URL } from './environment';

export async function sendRequest(method: string, path: string, body?: object, token?: string) {
  const isForm = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} failed: status=${response.status}, body=${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** A signed-in member, for arranging and checking data through the API. */
export class Account {
  constructor(readonly session: Schemas['SessionResponse']) {}

  get id() {
    return this.session.member.id;
  }

  get = (path: string) => sendRequest('GET', path, undefined, this.session.token);
  post = (path: string, body: object = {}) => sendRequest('POST', path, body, this.session.token);
  put = (path: string, body: object) => sendRequest('PUT', path, body, this.session.token);
  patch = (path: string, body: object) => sendRequest('PATCH', path, body, this.session.token);
}

export function listMessages(
  recipient: string,
): Promise<{ channel: string; subject: string; body: string }[]> {
  return sendRequest('GET', `/dev/outbox?recipient=${encodeURIComponent(recipient)}`);
}

/** Calls `requestCode` and returns the sign-in code that it causes to be sent to `contact`. */
export async function receiveCode(contact: string, requestCode: () => Promise<unknown>) {
  const listCodes = async () =>
    (await listMessages(contact)).flatMap(({ body }) => body.match(/^\d{6}/) ?? []);
  const [previousCode] = await listCodes();
  await requestCode();
  await expect.poll(async () => (await listCodes())[0], { intervals: [20] }).not.toBe(previousCode);
  return (await listCodes())[0];
}

export async function signIn(contact: string): Promise<Account> {
  const code = await receiveCode(contact, () => sendRequest('POST', '/auth/code', { contact }));
  return new Account(await sendRequest('POST', '/auth/verify', { contact, code }));
}
