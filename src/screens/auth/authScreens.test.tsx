import { screen } from '@testing-library/react-native';

import { changeAppState } from '@test/changeAppState';
import { buildUser } from '@test/factories';
import { renderSignedInApp, renderSignedOutApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { fillField, pressButton } from '@test/userActions';

const CREDENTIALS = { token: 'ruth-token', user: buildUser() };
const EMAIL = 'ruth@example.com';
const PASSWORD = ' open the gate ';

beforeEach(() => setWindowSize());

describe('sign-in', () => {
  async function submitSignIn(email = EMAIL) {
    await fillField('Email', email);
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');
  }

  it('opens the Dashboard', async () => {
    const { server } = await renderSignedOutApp();
    server.setReply('POST /auth/sign-in', CREDENTIALS);

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Visits' })).toBeSelected();
  });

  it('sends a clean email and the password as typed', async () => {
    const { server } = await renderSignedOutApp();

    await submitSignIn(' Ruth@Example.com ');

    expect(server.getRequestBodies('POST /auth/sign-in')).toEqual([
      { email: EMAIL, password: PASSWORD },
    ]);
  });

  it.each([
    ['invalid_credentials', 401, 'That email or password is not right.'],
    ['validation_failed', 422, 'Enter an email address like name@example.com'],
  ])('explains the refusal %s', async (code, status, expected) => {
    const { server } = await renderSignedOutApp();
    server.setError('POST /auth/sign-in', status, code);

    await submitSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('keeps the email and says that nothing was lost after a refused token', async () => {
    const { server } = await renderSignedInApp();
    server.setError('POST /sync/pull', 401, 'invalid_token');

    await changeAppState('active');

    expect(await screen.findByText(/Nothing was lost/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('sign-up', () => {
  async function submitSignUp(password = PASSWORD) {
    await pressButton(/Create an account/);
    await fillField('Your name', 'Ruth');
    await fillField('Email', EMAIL);
    await fillField('Password', password);
    await pressButton('Create account');
  }

  it('opens the Dashboard', async () => {
    const { server } = await renderSignedOutApp();
    server.setReply('POST /auth/sign-up', CREDENTIALS);

    await submitSignUp();

    expect(await screen.findByRole('tab', { name: 'Visits' })).toBeSelected();
  });

  it('starts with the email that was typed on Sign-in', async () => {
    await renderSignedOutApp();
    await fillField('Email', EMAIL);

    await pressButton(/Create an account/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('returns to Sign-in with the typed email', async () => {
    await renderSignedOutApp();
    await submitSignUp();

    await pressButton(/Already have an account/);

    expect(screen.getByRole('button', { name: 'Forgot password?' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('refuses a short password', async () => {
    await renderSignedOutApp();

    await submitSignUp('short');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
  });

  it('marks an email that has an account', async () => {
    const { server } = await renderSignedOutApp();
    server.setError('POST /auth/sign-up', 409, 'email_taken');

    await submitSignUp();

    expect(screen.getByHintText(/already has an account/)).toHaveDisplayValue(EMAIL);
  });
});

describe('password reset', () => {
  async function renderCodeStep() {
    const app = await renderSignedOutApp();
    app.server.setReply('POST /auth/reset-request');
    app.server.setReply('POST /auth/reset-confirm');
    await fillField('Email', EMAIL);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return app;
  }

  async function submitCode() {
    await fillField('Code', '1234 5678');
    await fillField('New password', PASSWORD);
    await pressButton('Save and sign in');
  }

  it('signs in with the new password', async () => {
    const { server } = await renderCodeStep();
    server.setReply('POST /auth/sign-in', CREDENTIALS);

    await submitCode();

    expect(await screen.findByRole('tab', { name: 'Visits' })).toBeSelected();
  });

  it('marks a wrong code', async () => {
    const { server } = await renderCodeStep();
    server.setError('POST /auth/reset-confirm', 400, 'invalid_reset_code');

    await submitCode();

    expect(screen.getByHintText(/wrong or has expired/)).toHaveDisplayValue('1234 5678');
  });

  it('sends another code to the same email', async () => {
    const { server } = await renderCodeStep();

    await pressButton(/Send a new code/);

    expect(server.getRequestBodies('POST /auth/reset-request')).toEqual([
      { email: EMAIL },
      { email: EMAIL },
    ]);
  });

  it('lets the user correct the email', async () => {
    await renderCodeStep();

    await pressButton('Use a different email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('says that the password has changed when only the sign-in fails', async () => {
    await renderCodeStep();

    await submitCode();

    expect(await screen.findByText(/Your password is changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
