import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/fakeApi';
import { findRecord, type FakeServer } from '../../dev/fakeApi/FakeServer';
import { createSession, MEMBERS } from '../../dev/fakeApi/fixtures/people';
import type { Schemas } from '../api/types';
import { App } from '../App';
import type { RootParamList } from '../navigation/types';
import { createTestPlatform } from './testPlatform';

interface Options {
  /** Signs in as this role. Without it, the app uses whatever session `platform` holds. */
  role?: Schemas['Role'];
  screen?: keyof RootParamList;
  params?: object;
  server?: FakeServer;
  /** Pass the platform of an earlier render to relaunch the app on the same phone. */
  platform?: ReturnType<typeof createTestPlatform>;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets requests, and the renders and requests that follow from them, finish. */
async function flushUpdates() {
  for (let round = 0; round < 5; round++) {
    await advanceTime(1);
  }
}

/** Launches the whole app on the in-memory API. */
export async function renderApp({
  role,
  screen: name,
  params,
  server = createFakeApi(),
  platform = createTestPlatform(),
}: Options = {}) {
  if (role) {
    const session = createSession(findRecord(MEMBERS, role));
    await platform.secureStorage.writeSecret(JSON.stringify({ formatVersion: 1, session }));
  }
  const initialState = name && { routes: [{ name: 'Tabs' }, { name, params }] };
  render(
    <App platform={platform} backend={server.backend} initialNavigationState={initialState} />,
  );
  await flushUpdates();
  return { server, platform };
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
