// English text for failures, keyed by the error's `code`.
const SERVER_ERROR = 'The server had a problem. Try again in a moment.';

export const errors = {
  // Reported by the server.
  account_deleted: 'This account has been deleted.',
  already_in_family: 'You are already in a family. Leave it before joining another.',
  already_shared: 'Your family already has this visit.',
  code_not_found: 'Code not found',
  email_taken: 'That email already has an account. Sign in instead.',
  family_full: 'Family is full',
  internal_error: SERVER_ERROR,
  invalid_credentials: 'That email or password is not right.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_token: 'You have been signed out. Sign in again to carry on.',
  label_name_taken: 'A label with this name already exists.',
  method_not_allowed: SERVER_ERROR,
  not_found: 'This is no longer available.',
  not_in_family: 'You are no longer in this family.',
  not_owner: 'Only the family’s owner can do this.',
  owner_must_transfer: 'Transfer ownership or dissolve the family first.',
  payload_too_large: 'That is too much to send at once.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  reminder_limit: 'You already have 64 reminders. Cancel one to set another.',
  service_unavailable: SERVER_ERROR,
  validation_failed: 'Some of these details were not accepted. Check them and try again.',
  visit_deleted: 'This visit has been deleted.',

  // Detected on the device.
  outcome_unknown:
    'The connection dropped, so this may have gone through. It is safe to try again.',
  reminder_in_past: 'Choose a future time',
  server_error: SERVER_ERROR,
  storage_failed: 'Couldn’t save on this phone. Free up some space and try again.',
  unknown: 'Something went wrong. Try again.',
  unreachable: 'Couldn’t connect. Check your signal and try again.',
} as const;
