// Changes to the signed-in user's account. Each needs a connection.
import { ApiError } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import type { ChangePasswordRequest } from '@/lib/api/generated/types.gen';

import { type Device, eraseDeletedAccount } from './device';
import type { Session } from './session';

export async function changeDisplayName(session: Session, displayName: string): Promise<void> {
  await api.updateAccount({ client: session.client, body: { displayName } });
  await session.sync.syncNow();
}

export async function changePassword(session: Session, body: ChangePasswordRequest): Promise<void> {
  await api.changePassword({ client: session.client, body });
}

/** Deletes the account on the server, then everything of the user's on the device. */
export async function deleteAccount(
  device: Device,
  session: Session,
  password: string,
): Promise<void> {
  // Delivers the writes that belong to the family.
  await session.sync.syncNow();
  try {
    await api.deleteAccount({ client: session.client, body: { password } });
  } catch (error) {
    // If only the reply was lost, this sync is refused with account_deleted, which erases the data.
    if (error instanceof ApiError && error.code === 'unreachable') {
      await session.sync.syncNow();
    }
    throw error;
  }
  await eraseDeletedAccount(device, session);
}
