import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakeApi';
import { createPage } from '../../../dev/fakeApi/FakeServer';
import { createAttendance, createLiveClass } from '../../../dev/fakeApi/fixtures/liveClasses';
import { getTimeAfter } from '../../../dev/fakeApi/fixtures/time';
import { registerLiveClassRoutes } from '../../../dev/fakeApi/routes/liveClasses';
import type { LiveClass } from '../../api/liveClasses';
import { pressButton, pressControl, renderApp, typeText } from '../../testing/renderApp';

function createApiWithClass(fields: Partial<LiveClass>) {
  const server = createFakeApi();
  registerLiveClassRoutes(server, [createLiveClass(fields)]);
  return server;
}

async function fillNewClass(server = createFakeApi()) {
  await renderApp({ role: 'teacher', screen: 'LiveClassEditor', params: {}, server });
  await typeText('Title', 'Optics');
  await pressButton(/^Classroom/);
  await pressControl('radio', 'Room 1');
  return server;
}

test('a weekly class is sent with its number of weeks', async () => {
  const server = await fillNewClass();
  await pressControl('switch', 'Repeat weekly');
  await typeText('Number of weeks', '8');
  await pressButton('Schedule class');
  expect(server.listCalls('post /live-classes')).toMatchObject([
    { body: { title: 'Optics', classroomId: 'classroom-1', weekCount: 8 } },
  ]);
});

test('an overlapping class is named before saving', async () => {
  const server = createFakeApi();
  server.setRoute('post', '/live-classes/overlaps', () => createPage([createLiveClass()]));
  await fillNewClass(server);
  expect(screen.getByText(/also has Rotational motion/)).toBeOnTheScreen();
});

test('later weeks are cancelled together with the class', async () => {
  const server = createApiWithClass({ seriesId: 'series-1' });
  const params = { liveClassId: 'class-1' };
  await renderApp({ role: 'teacher', screen: 'LiveClassDetail', params, server });
  await pressButton('Cancel this and later weeks');
  await pressButton('Cancel classes');
  expect(server.listCalls('delete /live-classes/{id}')).toMatchObject([
    { query: { includesFollowing: true } },
  ]);
});

test.each([
  ['Attended 50 min', { minutes: 50 }],
  ['Missed', { joinedAt: null }],
])('a student’s past class says "%s"', async (label, attendance) => {
  const server = createApiWithClass({
    status: 'ended',
    ownAttendance: createAttendance(attendance),
  });
  await renderApp({ role: 'student', screen: 'LiveClasses', server });
  await pressControl('tab', 'Past classes');
  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a reminder is scheduled ten minutes before a class', async () => {
  const server = createApiWithClass({ startsAt: getTimeAfter(30) });
  const expectedTime = Date.parse(getTimeAfter(20));
  const { platform } = await renderApp({ role: 'student', server });
  expect(platform.notifier.timestampsById.get('student/class_starting/class-1')).toBe(expectedTime);
});
