// Devices that run the app's real store against a real server, over a network that can fail.
import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { SignInRequest } from '@/lib/api/generated/types.gen';
import { signIn, signUp } from '@/store/authActions';
import { createDevice, type Device, loadDevice } from '@/store/device';
import { closeSession, type Session, type SessionState } from '@/store/session';
import { MemoryStorage } from '@test/fakes/MemoryStorage';
import { createClientAddressHeader } from '@test/startServer';

export type NetworkState = 'online' | 'offline' | 'losingReplies';

const sendRequest = getAdapter('http');

export class TestDevice {
  readonly storage = new MemoryStorage();
  network: NetworkState = 'online';
  device: Device;

  constructor(
    readonly apiUrl: string,
    readonly credentials: SignInRequest,
  ) {
    this.device = this.createAppDevice();
  }

  get session(): Session {
    return this.device.store.getState().session!;
  }

  get state(): SessionState {
    return this.session.store.getState();
  }

  get visitNames(): string[] {
    return this.state.summaries.map((summary) => summary.visit.name);
  }

  syncNow(): Promise<void> {
    return this.session.sync.syncNow();
  }

  /** Discards everything in memory and loads the app from storage. */
  async restartApp(): Promise<void> {
    await closeSession(this.session);
    this.device = this.createAppDevice();
    await loadDevice(this.device);
  }

  waitUntil(predicate: (state: SessionState) => boolean): Promise<void> {
    return new Promise((resolve) => {
      const checkState = (): void => {
        if (predicate(this.state)) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.session.store.subscribe(checkState);
      checkState();
    });
  }

  private createAppDevice(): Device {
    const adapter: AxiosAdapter = async (config) => {
      const { network } = this;
      config.headers.set(createClientAddressHeader());
      if (network === 'online') {
        return sendRequest(config);
      }
      if (network === 'losingReplies') {
        await sendRequest(config);
      }
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
    const { apiUrl, storage } = this;
    return createDevice({ apiUrl, adapter, storage, fetchStream: fetch, createId: randomUUID });
  }
}

/** Signs up a new account, and completes its first sync. */
export async function signUpDevice(apiUrl: string, displayName = 'Ruth'): Promise<TestDevice> {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const testDevice = new TestDevice(apiUrl, credentials);
  await signUp(testDevice.device, { ...credentials, displayName });
  await testDevice.syncNow();
  return testDevice;
}

/** Signs a new device in to the account of `firstDevice`, and completes its first sync. */
export async function signInDevice(firstDevice: TestDevice): Promise<TestDevice> {
  const testDevice = new TestDevice(firstDevice.apiUrl, firstDevice.credentials);
  await signIn(testDevice.device, testDevice.credentials);
  await testDevice.syncNow();
  return testDevice;
}
