export const liveClassMessages = {
  class_already_started: 'This class has started, so it can’t be changed.',
  class_ended: 'This class has ended.',
  class_not_started: 'This class hasn’t started yet.',
  feed_unavailable: 'The teacher’s video isn’t ready yet.',
  in_use_by_live_classes: 'This classroom has live classes, so it can’t be deleted.',
  invalid_class_duration: 'A class must end after it starts, and within 12 hours.',
  media_connection_failed: 'The connection is too weak, or this network blocks video calls.',
  media_server_not_configured:
    'Live video isn’t set up at your institute. Ask whoever runs your Chalkline server.',
  media_server_unavailable:
    'Your institute’s video server isn’t answering. Please try again in a moment.',
  muted: 'Your teacher has muted you.',
  not_in_class: 'You aren’t connected to the class right now. Please try again.',
  publishing_elsewhere: 'You’re live on another phone. Leave the class there first.',
  removed_from_class: 'Your teacher removed you from this class.',
  too_many_speakers: 'Five students can speak at once. Mute one first.',
};
