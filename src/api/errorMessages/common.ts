export const commonMessages = {
  unreachable: 'We can’t reach your institute’s server. Check your connection and try again.',
  timeout: 'The server is taking too long to answer. Please try again.',
  server_busy: 'The server is busy. Please try again in a moment.',
  priority_queue_full: 'The server is busy. Please try again in a moment.',
  internal_error: 'Something went wrong. Please try again.',
  not_found: 'This is no longer available.',
  forbidden: 'Your role doesn’t allow this.',
  rate_limited: 'That was too many tries. Please wait a few minutes.',
  payload_too_large: 'That is too large to send.',
  validation_failed: 'Some details aren’t valid. Check them and try again.',

  // Pydantic's error types.
  string_too_long: 'This is too long.',
  string_pattern_mismatch: 'This has a character that can’t be saved.',
  too_long: 'That is more than is allowed.',
  greater_than: 'This number is too small.',
  greater_than_equal: 'This number is too small.',
  less_than_equal: 'This number is too large.',

  invalid_image: 'That file isn’t a picture we can read. Use a JPEG, PNG or WebP.',
  image_too_large: 'That picture is too large. Choose a smaller one.',
  unknown_image: 'That picture is no longer available. Add it again.',
  camera_permission_denied: 'Allow Chalkline to use the camera in your phone’s settings.',
  camera_unavailable: 'The camera isn’t available right now.',
};
