import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakeApi';
import { createPage } from '../../../dev/fakeApi/FakeServer';
import { createPlannedExam } from '../../../dev/fakeApi/routes/planner';
import type { Schemas } from '../../api/types';
import { pressButton, pressControl, renderApp } from '../../testing/renderApp';

/** Renders Teacher Home with one upcoming exam, on 20 January by default. */
function renderHome(fields: Partial<Schemas['PlannedExam']> = {}) {
  const server = createFakeApi();
  const exam = createPlannedExam({
    title: 'Mock 2',
    status: 'scheduled',
    opensAt: '2030-01-20T10:00:00+05:30',
    closesAt: '2030-03-02T10:00:00+05:30',
    ...fields,
  });
  server.setRoute('get', '/exams/planner', () => createPage([exam]));
  return renderApp({ role: 'teacher', server });
}

test('the running exam’s card opens its live monitor', async () => {
  await renderHome();
  await pressButton('Monitor: Physics unit test');
  expect(screen.getByText('LIVE')).toBeOnTheScreen();
});

test('selecting a marked day lists its exams', async () => {
  await renderHome();
  expect(screen.queryByText('Mock 2')).toBeNull();
  await pressButton('Sunday 20 January, 1 upcoming');
  expect(screen.getByText('Mock 2')).toBeOnTheScreen();
});

test('an exam that opened last month and is still open is marked today', async () => {
  await renderHome({ status: 'open', opensAt: '2029-12-20T10:00:00+05:30' });
  expect(screen.getByRole('button', { name: 'Tuesday 15 January, 1 open' })).toBeOnTheScreen();
});

test('1 March 00:30 at the institute is listed under March', async () => {
  await renderHome({ opensAt: '2030-02-28T19:00:00Z' });
  await pressControl('tab', 'Semester');
  expect(screen.getByText('March 2030')).toBeOnTheScreen();
});

test('the batch filter applies to the next month', async () => {
  const { server } = await renderHome();
  await pressButton('Batch');
  await pressControl('radio', 'JEE A');
  await pressButton('Next month');
  expect(server.listCalls('get /exams/planner').at(-1)).toMatchObject({
    query: { batchId: 'batch-1', startsOn: '2030-02-01', endsOn: '2030-02-28' },
  });
});

test('a new exam starts on the selected day', async () => {
  await renderHome();
  await pressButton('Friday 18 January');
  await pressButton('Add a test');
  expect(screen.getByRole('button', { name: 'Opens: Fri 18 Jan, 10:00 am' })).toBeOnTheScreen();
});
