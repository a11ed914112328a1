import { act, screen } from '@testing-library/react-native';

import {
  buildFamily,
  buildPullResponse,
  buildUser,
  OTHER_USER_ID,
  type ServerData,
} from '@test/factories';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { fillField, pressButton } from '@test/userActions';

beforeEach(() => setWindowSize());

async function renderAccount(data: ServerData = {}) {
  const app = await renderSignedInApp(data);
  app.server.setReply('POST /sync/pull', buildPullResponse(data));
  await navigateTo('Account');
  return app;
}

describe('name', () => {
  async function submitName() {
    await pressButton('Change name');
    await fillField('Your name', 'Ruthie');
    await pressButton('Save');
  }

  it('shows the new name after saving', async () => {
    const { server } = await renderAccount();
    const user = buildUser({ displayName: 'Ruthie' });
    server.setReply('PATCH /account', user);
    server.setReply('POST /sync/pull', buildPullResponse({ user }));

    await submitName();

    expect(screen.getByText('Ruthie')).toBeOnTheScreen();
  });

  it('keeps the typed name when there is no connection', async () => {
    await renderAccount();

    await submitName();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t connect/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ruthie');
  });

  it('replaces the offline notice with the failure', async () => {
    const { services } = await renderAccount();
    await act(() => services.networkMonitor.setOnline(false));

    await submitName();

    expect(screen.getByText(/connect/)).toHaveTextContent(/Couldn’t connect/);
  });
});

describe('password', () => {
  async function submitPasswords() {
    await pressButton('Change password');
    await fillField('Current password', 'old password');
    await fillField('New password', ' new password ');
    await pressButton('Save');
  }

  it('sends both passwords as typed', async () => {
    const { server } = await renderAccount();
    server.setReply('POST /account/password');

    await submitPasswords();

    expect(server.getRequestBodies('POST /account/password')).toEqual([
      { currentPassword: 'old password', newPassword: ' new password ' },
    ]);
  });

  it('marks a wrong current password', async () => {
    const { server } = await renderAccount();
    server.setError('POST /account/password', 403, 'invalid_credentials');

    await submitPasswords();

    expect(screen.getByHintText('That password is not right')).toHaveDisplayValue('old password');
  });
});

describe('deletion', () => {
  async function submitDeletion(dialogButtonName: 'Delete' | 'Cancel') {
    await pressButton('Delete account');
    await fillField('Password', 'open the gate');
    await pressButton('Delete my account');
    await pressButton(dialogButtonName);
  }

  it('ends on an empty Sign-in', async () => {
    const { server } = await renderAccount();
    server.setReply('POST /account/delete');

    await submitDeletion('Delete');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });

  it('sends nothing if the user cancels', async () => {
    const { server } = await renderAccount();

    await submitDeletion('Cancel');

    expect(server.getRequestBodies('POST /account/delete')).toEqual([]);
  });

  it('marks a wrong password', async () => {
    const { server } = await renderAccount();
    server.setError('POST /account/delete', 403, 'invalid_credentials');

    await submitDeletion('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent('That password is not right');
  });

  it('tells a member what happens to their family entries', async () => {
    await renderAccount({ family: buildFamily({ ownerId: OTHER_USER_ID }) });

    await pressButton('Delete account');

    expect(screen.getByText(/You leave “Bennett family”.*Former member/)).toBeOnTheScreen();
  });

  it('leads an owner to the Family tab', async () => {
    await renderAccount({ family: buildFamily() });

    await pressButton('Delete account');
    await pressButton('Go to Family');

    expect(screen.getByRole('tab', { name: 'Family' })).toBeSelected();
  });
});
