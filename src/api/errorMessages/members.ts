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
};
