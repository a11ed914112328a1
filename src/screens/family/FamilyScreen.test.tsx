import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { DEVICE_KEYS } from '@/lib/storage/keys';
import { launchDevice, type SignedInDevice } from '@test/createTestDevice';
import {
  buildFamily,
  buildUser,
  buildVisit,
  FAMILY_ID,
  OTHER_USER_ID,
  type ServerData,
  USER_ID,
} from '@test/factories';
import { MemoryStorage } from '@test/fakes/MemoryStorage';
import { answerFamilyRequest, SNAPSHOT } from '@test/familyFixtures';
import { receiveChanges, renderDevice, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton, pressRadio, pressTab } from '@test/userActions';

const RUTH = { id: USER_ID, displayName: 'Ruth' };
const ownedFamily = buildFamily();
const joinedFamily = buildFamily({ ownerId: OTHER_USER_ID });

function buildFamilyOfSize(memberCount: number) {
  const others = Array.from({ length: memberCount - 1 }, (_, index) => ({
    id: `member-${index}`,
    displayName: `Member ${index}`,
  }));
  return buildFamily({ members: [RUTH, ...others] });
}

async function openFamilyTab(data: ServerData) {
  const app = await renderSignedInApp(data);
  await pressTab('Family');
  return app;
}

beforeEach(() => setWindowSize());

it('explains what stays private to a user without a family', async () => {
  await openFamilyTab({});

  expect(screen.getByText(/Nobody else sees your stars or reminders/)).toBeOnTheScreen();
});

it('offers no new group before the first sync', async () => {
  const storage = new MemoryStorage();
  await storage.multiSet([
    [DEVICE_KEYS.credentials, JSON.stringify({ token: 'token', user: buildUser() })],
  ]);
  await renderDevice(await launchDevice(storage));

  await pressTab('Family');

  expect(screen.getByRole('heading', { name: 'Couldn’t check for your family' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create group' })).toBeNull();
});

it('copies the invite code', async () => {
  await openFamilyTab({ family: joinedFamily });

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
});

it('shares the invite code through the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await openFamilyTab({ family: joinedFamily });

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/Bennett family.*K7M4QX$/) });
});

it('says that the family is full when the tenth member joins', async () => {
  const app = await openFamilyTab({ family: buildFamilyOfSize(9) });
  expect(screen.queryByText(/Family is full/)).toBeNull();

  await receiveChanges(app, { family: buildFamilyOfSize(10) });

  expect(screen.getByText(/Family is full/)).toBeOnTheScreen();
});

it('offers a member none of the owner’s actions', async () => {
  await openFamilyTab({ family: joinedFamily });

  expect(screen.getByRole('button', { name: 'Leave family' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Options|Regenerate|Transfer|Dissolve/ })).toEqual(
    [],
  );
});

it('says in a dialog that the action needs a connection', async () => {
  await openFamilyTab({ family: joinedFamily });

  await pressButton('Leave family');

  expect(
    within(screen.getByLabelText('Leave “Bennett family”?')).getByText(/need a connection/),
  ).toBeOnTheScreen();
});

it('removes an earlier snackbar when a dialog opens', async () => {
  await openFamilyTab({ family: joinedFamily });
  await pressButton('Copy');
  await screen.findByText('Code copied');

  await pressButton('Leave family');

  expect(screen.queryByText('Code copied', { includeHiddenElements: true })).toBeNull();
});

it('keeps a dialog open with the failure of its action', async () => {
  await openFamilyTab({ family: joinedFamily });
  await pressButton('Leave family');

  await pressButton('Leave');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t connect/);
});

describe('a member who leaves', () => {
  const data = { family: joinedFamily, visits: [buildVisit({ scopeId: FAMILY_ID })] };

  async function confirmLeaving(app: SignedInDevice) {
    answerFamilyRequest(app, 'POST /family/leave', { family: null });
    await pressButton('Leave');
    await screen.findByRole('button', { name: 'Create group' });
    return app.server.getRequestBodies('POST /family/leave');
  }

  it('keeps a copy by default', async () => {
    const app = await openFamilyTab(data);

    await pressButton('Leave family');

    expect(await confirmLeaving(app)).toEqual([{ shouldCopyVisits: true }]);
  });

  it('can decline the copy', async () => {
    const app = await openFamilyTab(data);
    await pressButton('Leave family');

    await pressRadio(/Leave without a copy/);

    expect(await confirmLeaving(app)).toEqual([{ shouldCopyVisits: false }]);
  });
});

describe('the owner', () => {
  it('regenerates the code', async () => {
    const app = await openFamilyTab({ family: ownedFamily });
    answerFamilyRequest(app, 'POST /family/regenerate-code', {
      family: buildFamily({ inviteCode: 'ABC234' }),
    });

    await pressButton('Regenerate code');
    await pressButton('Regenerate');

    expect(await screen.findByText('ABC234')).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    const app = await openFamilyTab({ family: ownedFamily });
    answerFamilyRequest(app, `DELETE /family/members/${OTHER_USER_ID}`, {
      family: buildFamilyOfSize(1),
    });

    await pressButton('Options for Daniel');
    await pressButton(/Remove member/);
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: 'Members · 1 of 10' })).toBeOnTheScreen();
  });

  it('must choose between several members before a transfer', async () => {
    await openFamilyTab({ family: buildFamilyOfSize(3) });

    await pressButton('Transfer ownership');

    expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  });

  it('transfers to the member whose options they opened', async () => {
    const family = buildFamilyOfSize(3);
    const app = await openFamilyTab({ family });
    answerFamilyRequest(app, 'POST /family/transfer', {
      family: { ...family, ownerId: 'member-1' },
    });

    await pressButton('Options for Member 1');
    await pressButton(/Transfer ownership/);
    await pressButton('Transfer');

    await screen.findByText('Member 1 is now the owner');
    expect(app.server.getRequestBodies('POST /family/transfer')).toEqual([{ userId: 'member-1' }]);
  });

  it('confirms a transfer from a member’s options by that member’s name', async () => {
    await openFamilyTab({ family: buildFamilyOfSize(10) });

    await pressButton('Options for Member 8');
    await pressButton(/Transfer ownership/);

    expect(screen.getByRole('heading', { name: 'Make Member 8 the owner?' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is led from Leave through a transfer to leaving', async () => {
    const app = await openFamilyTab({ family: ownedFamily });
    answerFamilyRequest(app, 'POST /family/transfer', { family: joinedFamily });

    await pressButton('Leave family');
    await pressButton(/Transfer ownership/);
    await pressButton('Transfer');

    expect(
      await screen.findByRole('heading', { name: 'Leave “Bennett family”?' }),
    ).toBeOnTheScreen();
  });

  it('can leave a family of one only by dissolving it', async () => {
    await openFamilyTab({ family: buildFamilyOfSize(1) });

    await pressButton('Leave family');

    expect(screen.queryByRole('button', { name: /Transfer ownership/ })).toBeNull();
    expect(screen.getByRole('button', { name: /Dissolve family/ })).toBeEnabled();
  });

  it('is offered a copy after dissolving', async () => {
    const app = await openFamilyTab({ family: ownedFamily });
    answerFamilyRequest(app, 'DELETE /family', {
      family: null,
      pendingSnapshots: [{ ...SNAPSHOT, reason: 'dissolved' }],
    });

    await pressButton('Dissolve family');
    await pressButton('Dissolve');

    expect(
      await screen.findByRole('heading', { name: '“Bennett family” was dissolved' }),
    ).toBeOnTheScreen();
  });
});
