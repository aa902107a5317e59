import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createPage } from '../../../../dev/fakeApi/FakeServer';
import { createMonitorRow } from '../../../../dev/fakeApi/routes/proctoring';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../testing/renderApp';
import * as studentStatusModule from '../components/StudentStatus';

function renderMonitor(server = createFakeApi()) {
  return renderApp({
    role: 'teacher',
    screen: 'LiveMonitor',
    params: { examId: 'exam-1' },
    server,
  });
}

function listNames() {
  return screen.getAllByText(/^(Asha|Dev|Kabir) \w+$/).map(element => element.props.children);
}

test('students who need attention come first', async () => {
  await renderMonitor();
  expect(listNames()).toEqual(['Kabir Mehta', 'Asha Rao', 'Dev Patel']);
});

test('a filter shows only its students', async () => {
  await renderMonitor();
  await pressControl('tab', 'Not started 1');
  expect(listNames()).toEqual(['Dev Patel']);
});

test('search matches part of a name', async () => {
  await renderMonitor();
  await pressButton('Search');
  await typeText('Search students', 'rao');
  expect(listNames()).toEqual(['Asha Rao']);
});

test('with 1,000 students, an update renders only the changed row', async () => {
  const rows = Array.from({ length: 1000 }, (_, index) => createMonitorRow(`Student ${index}`));
  const server = createFakeApi();
  server.setRoute('get', '/exams/{id}/monitor', () => createPage(rows));
  const renderRow = jest.spyOn(studentStatusModule, 'StudentStatus');
  await renderMonitor(server);
  renderRow.mockClear();

  act(() =>
    server.emitEvent('monitor:update', {
      examId: 'exam-1',
      rows: [],
      answeredCounts: { [rows[2].attemptId]: 3 },
    }),
  );
  await advanceTime(1);

  expect(renderRow.mock.calls.map(([props]) => props.row.name)).toEqual(['Student 2']);
});

test('a student who is writing can be given extra minutes', async () => {
  const { server } = await renderMonitor();
  await pressButton(/Asha Rao/);
  await pressButton('Readmit');
  await typeText('Extra minutes', '15');
  await pressButton('Readmit student');
  expect(server.listCalls('post /attempts/{id}/readmit')).toMatchObject([
    { body: { extraMinutes: 15 } },
  ]);
});

test('an identity is verified only after the teacher confirms it', async () => {
  await renderMonitor();
  await pressButton(/Asha Rao/);
  expect(screen.queryByText(/verified/i)).not.toBeOnTheScreen();
  await pressButton('Confirm identity');
  expect(screen.getByText('Verified')).toBeOnTheScreen();
});
