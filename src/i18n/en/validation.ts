// English text for invalid form input, shown beneath the field.
export const validation = {
  required: 'Fill this in',
  tooShort_one: 'Use at least {{count}} character',
  tooShort_other: 'Use at least {{count}} characters',
  tooLong: 'Use {{count}} characters or fewer',
  tooMany: 'Add no more than {{count}}',
  email: 'Enter an email address like name@example.com',
  phone: 'Use only digits, spaces and + - ( )',
  format: 'Check this for typing mistakes',
  invalid: 'Check this and try again',
} as const;
