export const memberMessages = {
  invalid_email: 'Enter a full email address, like name@example.com.',
  invalid_phone: 'That doesn’t look like a phone number. Check the digits.',
  sms_unavailable: 'Your institute can’t send text messages. Sign in with your email instead.',
  invalid_code: 'Wrong or expired code',
  resend_too_soon: 'We just sent a code. Wait 30 seconds before asking for another.',
  too_many_codes: 'You’ve asked for too many codes. Please try again in an hour.',
  invalid_token: 'Your sign-in has expired. Please sign in again.',
  session_ended: 'You were signed out. Please sign in again.',
  member_inactive: 'Your institute has deactivated your account.',

  contact_required: 'Enter an email or a phone number.',
  duplicate_email: 'Someone with this email is already enrolled.',
  duplicate_phone: 'Someone with this phone number is already enrolled.',
  duplicate_name: 'That name is already in use.',
  last_manager: 'The institute needs at least one active manager.',
  invalid_term: 'The term must end after it starts.',
  invalid_upi_id: 'Enter a UPI ID, like institute@bank.',
  same_batch: 'Choose a different batch.',

  in_use: 'This is still in use, so it can’t be deleted.',
  in_use_by_attempts: 'This batch has test results, so it can’t be deleted.',
  in_use_by_batch_members: 'This batch still has students, active or deactivated. Move them first.',
  in_use_by_batches: 'This classroom still has batches. Move them to another classroom first.',
  in_use_by_exam_batches: 'Tests are set for this batch, so it can’t be deleted.',
  in_use_by_exam_questions: 'Published tests use this subject, so it can’t be deleted.',
  in_use_by_questions:
    'The question bank has questions in this subject. Move or delete them first.',

  name_required: 'The name is missing.',
  name_too_long: 'The name is longer than 200 characters.',
  phone_shortened:
    'The spreadsheet shortened this number. Format the column as Text and type it again.',
  student_columns_missing: 'Choose the columns that hold the name, and the email or phone number.',
  student_import_conflict: 'Someone on this list was enrolled just now. Please import it again.',
  too_many_students: 'A list can hold up to 5,000 students. Split it into smaller files.',
  unknown_batch: 'There is no batch with this name. Create it first, or stop using that column.',
};
