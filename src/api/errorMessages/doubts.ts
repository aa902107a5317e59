export const doubtMessages = {
  no_open_doubts: 'These doubts have just been answered. Go back to read the answer.',
  recording_too_large: 'That file is over 100 MB. Add it as a lecture and mention it here.',
  unknown_recording: 'That attachment has expired. Remove it and add it again.',
  exam_not_attempted: 'Nobody has started this test, so there is nothing to regrade.',
};
