import { FaceTracker } from './FaceTracker';

test.each([
  ['a transient absence', [1, 0, 0, 1, 0, 1], []],
  ['a transient second face', [1, 2, 1], []],
  ['a sustained absence', [0, 0, 0, 0, 0], ['face_missing']],
  ['sustained multiple faces', [2, 3, 2], ['multiple_faces']],
  ['two absences', [0, 0, 0, 1, 0, 0, 0], ['face_missing', 'face_missing']],
  ['a very long absence', Array(33).fill(0), ['face_missing', 'face_missing']],
])('events for %s', (_, faceCounts, expectedEvents) => {
  const tracker = new FaceTracker();
  expect(faceCounts.flatMap(count => tracker.addFaceCount(count) ?? [])).toEqual(expectedEvents);
});
