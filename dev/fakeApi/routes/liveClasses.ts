import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import {
  addRecord,
  createApiError,
  createPage,
  findRecord,
  removeRecord,
  type FakeServer,
} from '../FakeServer';
import {
  createAttendance,
  createLiveClass,
  createRoom,
  HOST_FEED,
  STUDENT_PARTICIPANT,
} from '../fixtures/liveClasses';
import { MEMBERS } from '../fixtures/people';
import { getTimeAfter } from '../fixtures/time';

function registerRoomRoutes(server: FakeServer, room: Schemas['RoomState']): void {
  const attendance = createAttendance();
  const messages: Schemas['ChatMessageResponse'][] = [];

  server.setRoute('get', '/live-classes/{id}/attendance', ({ query }) =>
    createPage(query.status === 'absent' ? [] : [attendance]),
  );
  server.setRoute('put', '/live-classes/{id}/hand', ({ body }) =>
    Object.assign(room, { raisedHands: body.isRaised ? [STUDENT_PARTICIPANT] : [] }),
  );
  server.setRoute('patch', '/live-classes/{id}/participants/{member_id}', ({ body }) => {
    attendance.isRemoved = body.isRemoved ?? false;
    const speakers = body.canSpeak ? [STUDENT_PARTICIPANT] : [];
    return Object.assign(room, { raisedHands: [], speakers });
  });
  server.setRoute('post', '/live-classes/{id}/mute-all', () =>
    Object.assign(room, { speakers: [] }),
  );

  server.setRoute('get', '/live-classes/{id}/messages', () => createPage(messages));
  server.setRoute('post', '/live-classes/{id}/messages', ({ path, body, token }) => {
    const { id: memberId, name, role } = findRecord(MEMBERS, token);
    const message = { ...body, memberId, name, role, liveClassId: path.id };
    return addRecord(messages, { ...message, id: generateId(), createdAt: getTimeAfter(0) });
  });

  server.setRoute('post', '/live-classes/{id}/feeds', () => ({ id: HOST_FEED.id, sdp: 'answer' }));
  server.setRoute('put', '/live-classes/{id}/feeds/{connection_id}', () => {});
  server.setRoute('post', '/live-classes/{id}/subscriptions', () => ({
    id: 'subscription-1',
    sdp: 'offer',
    sourcesByMid: { 0: 'microphone', 1: 'camera', 2: 'screen' } as const,
  }));
  server.setRoute('put', '/live-classes/{id}/subscriptions/{connection_id}/answer', () => {});
}

/** A test passes `classes` and `room` in order to change them later. */
export function registerLiveClassRoutes(
  server: FakeServer,
  classes = [createLiveClass()],
  room = createRoom(),
): void {
  const updateClass = (id: string, changes: Partial<Schemas['LiveClassResponse']>) =>
    Object.assign(findRecord(classes, id), changes);

  server.setRoute('get', '/live-classes', ({ query }) =>
    createPage(classes.filter(({ status }) => (status === 'ended') === (query.view === 'past'))),
  );
  server.setRoute('post', '/live-classes', ({ body }) =>
    addRecord(classes, createLiveClass({ ...body, id: generateId() })),
  );
  server.setRoute('post', '/live-classes/overlaps', () => createPage([]));
  server.setRoute('get', '/live-classes/{id}', ({ path }) => findRecord(classes, path.id));
  server.setRoute('patch', '/live-classes/{id}', ({ path, body }) => updateClass(path.id, body));
  server.setRoute('delete', '/live-classes/{id}', ({ path }) => removeRecord(classes, path.id));
  server.setRoute('post', '/live-classes/{id}/start', ({ path, token }) =>
    updateClass(path.id, { status: 'live', teacherId: token, rosterCount: 1, joinedCount: 1 }),
  );
  server.setRoute('post', '/live-classes/{id}/end', ({ path }) =>
    updateClass(path.id, { status: 'ended' }),
  );

  server.setEventHandler('class:leave', payload => payload);
  server.setEventHandler('class:join', ({ liveClassId }) => {
    const { status } = findRecord(classes, liveClassId);
    if (status !== 'live') {
      throw createApiError(409, status === 'ended' ? 'class_ended' : 'class_not_started');
    }
    return { room: Object.assign(room, { liveClassId }), iceServers: [] };
  });
  registerRoomRoutes(server, room);
}
