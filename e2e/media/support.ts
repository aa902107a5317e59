import type { Page } from '@playwright/test';
import { expectText, pressButton } from '../support/controls';
import { expect, test as base } from '../support/fixtures';
import { getRoomOptions, scheduleClass } from '../support/liveClasses';

// dev/platform/liveMedia.tsx defines this in the page.
declare const peerConnections: RTCPeerConnection[];

const SAMPLE_DURATION_MS = 1500;
const ENGINE_IO_PING = '2';

interface RunningClass {
  id: string;
  studentId: string;
  teacherPage: Page;
  studentPage: Page;
  /** Keeps both apps from learning of any change, so that only the server can stop their media. */
  blockSocketEvents(): void;
}

/** Provides a class whose student is watching the teacher's camera. */
export const test = base.extend<{ runningClass: RunningClass }>({
  runningClass: async ({ institute, openPhone }, provide) => {
    let isBlocked = false;
    const filterSocket = (page: Page) =>
      page.routeWebSocket(/socket\.io/, socket => {
        socket.connectToServer().onMessage(message => {
          if (!isBlocked || message === ENGINE_IO_PING) {
            socket.send(message);
          }
        });
      });

    const { id } = await scheduleClass(institute);
    const student = await institute.createStudent();
    const options = { ...getRoomOptions(id), prepare: filterSocket };
    const [teacherPage, studentPage] = await Promise.all([
      openPhone(institute.teacher, options),
      openPhone(student, options),
    ]);
    await pressButton(teacherPage, 'Start class');
    await expectText(studentPage, 'LIVE');
    await waitForFrames(studentPage, 'Teacher’s camera');

    const blockSocketEvents = () => (isBlocked = true);
    await provide({ id, studentId: student.id, teacherPage, studentPage, blockSocketEvents });
  },
});

/** Waits until the track in the video with `label` has decoded several more frames. */
export async function waitForFrames(page: Page, label: string) {
  const countFrames = () =>
    page.getByLabel(label).evaluate(async (video: HTMLVideoElement) => {
      const [track] = (video.srcObject as MediaStream).getTracks();
      const receivers = peerConnections.flatMap(connection => connection.getReceivers());
      const report = await receivers.find(receiver => receiver.track === track)!.getStats();
      return [...report.values()].find(stats => stats.type === 'inbound-rtp')?.framesDecoded ?? 0;
    });
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + 2);
}

function countReceivedBytes(page: Page, kind: 'audio' | 'video'): Promise<number> {
  return page.evaluate(async expectedKind => {
    const connections = peerConnections.filter(item => item.connectionState !== 'closed');
    const reports = await Promise.all(connections.map(connection => connection.getStats()));
    return reports
      .flatMap(report => [...report.values()])
      .filter(stats => stats.type === 'inbound-rtp' && stats.kind === expectedKind)
      .reduce((total, stats) => total + stats.bytesReceived, 0);
  }, kind);
}

/** Waits until the page is, or is not, receiving RTP of `kind`. */
export function expectReceiving(page: Page, kind: 'audio' | 'video', isExpected: boolean) {
  async function isReceiving() {
    const initialBytes = await countReceivedBytes(page, kind);
    await page.waitForTimeout(SAMPLE_DURATION_MS);
    return (await countReceivedBytes(page, kind)) > initialBytes;
  }
  return expect.poll(isReceiving).toBe(isExpected);
}
