import { createPage, findRecord, type FakeServer } from '../FakeServer';
import { createNotification } from '../fixtures/notifications';

export function registerNotificationRoutes(server: FakeServer): void {
  const notifications = [createNotification()];
  const listInbox = (memberId: string) => (memberId === 'student' ? notifications : []);

  server.setRoute('get', '/notifications', ({ query: { isRead }, token }) =>
    createPage(listInbox(token).filter(item => item.isRead === (isRead ?? item.isRead))),
  );
  server.setRoute('post', '/notifications/{id}/read', ({ path, token }) => {
    findRecord(listInbox(token), path.id).isRead = true;
  });
  server.setRoute('post', '/notifications/read', ({ token }) => {
    for (const notification of listInbox(token)) {
      notification.isRead = true;
    }
  });
}
