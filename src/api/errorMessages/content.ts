export const contentMessages = {
  batch_not_in_classroom: 'This batch is now in another classroom. Choose again.',
  in_use_by_content: 'Lectures still use this. Move or delete them first.',
  body_required: 'Write the notes.',
  file_required: 'Choose a file.',
  content_empty: 'That file is empty. Choose another.',
  content_too_large: 'That file is too large. Video and audio can be 2 GB, and a picture 50 MB.',

  storage_full: 'Your institute’s server is out of space. Tell the office, then try again.',
  missing_chunk: 'Part of the file didn’t arrive.',
  invalid_chunk: 'Part of the file couldn’t be read from this phone.',
  invalid_media:
    'This file is damaged or isn’t what its name says. MP4, MP3, JPEG and PNG work best.',
  upload_expired: 'Nothing was sent for 7 days, so this upload expired.',
  upload_complete: 'This upload has already finished.',

  import_failed: 'The file couldn’t be copied for upload. Check that your phone has space for it.',
  file_access_failed: 'Your phone couldn’t read or save the file. Check its free space.',
  device_storage_full: 'Your phone doesn’t have enough space. Delete something and try again.',
};
