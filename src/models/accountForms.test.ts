import { resetConfirmationFormSchema, signInFormSchema, signUpFormSchema } from './accountForms';

const { email, password, displayName } = signUpFormSchema.shape;
const { resetCode } = resetConfirmationFormSchema.shape;

it('ignores the case of an email and the spaces around it', () => {
  expect(email.parse('\u00A0 Ruth@Example.COM ')).toBe('ruth@example.com');
});

it.each(['josé@example.com', 'ruth@bücher.example', '用户@例子。公司', 'a&b=c/d@example.com'])(
  'accepts the email %s',
  (address) => {
    expect(email.parse(address)).toBe(address);
  },
);

it.each(['', 'ruth', 'ruth@', '@example.com'])('refuses the email "%s"', (address) => {
  expect(email.safeParse(address).success).toBe(false);
});

it.each([password, signInFormSchema.shape.password])(
  'keeps the spaces around a password',
  (schema) => {
    expect(schema.parse(' open the gate ')).toBe(' open the gate ');
  },
);

it.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('counts a password of %i emoji in code points, as the server does', (length, isValid) => {
  expect(password.safeParse('🔑'.repeat(length)).success).toBe(isValid);
});

it('refuses a name of spaces only', () => {
  expect(displayName.safeParse('   ').success).toBe(false);
});

it('ignores the separators in a reset code', () => {
  expect(resetCode.parse(' 0123-45 67 ')).toBe('01234567');
});

it('accepts a reset code in Arabic-Indic digits', () => {
  expect(resetCode.safeParse('٠١٢٣٤٥٦٧').success).toBe(true);
});

it('refuses a reset code of seven digits', () => {
  expect(resetCode.safeParse('1234567').success).toBe(false);
});
