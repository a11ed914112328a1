// Devices that run the app's real store against a real server, over a network that can fail.
import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { SignInRequest } from '@/lib/api/generated/types.gen';
import { getUserKeys } from '@/lib/storage/keys';
import { signIn, signUp } from '@/store/authActions';
import { createDevice, type Device, loadDevice } from '@/store/device';
import { closeSession, type Session, type SessionState } from '@/store/session';
import { MemoryStorage } from '@test/fakes/MemoryStorage';
import { createClientAddressHeader } from '@test/startServer';

export type NetworkState = 'online' | 'offline' | 'losingReplies' | 'htmlPortal' | 'jsonPortal';

const CAPTIVE_PORTAL_BODIES = {
  htmlPortal: '<html><body>Sign in to Wi-Fi</body></html>',
  jsonPortal: '{"captive":true}',
};

const sendHttpRequest = getAdapter('http');

export class TestDevice {
  readonly storage = new MemoryStorage();
  network: NetworkState = 'online';
  device: Device;
  /** The instance that may use storage and the network, or null after `killApp`. */
  protected runningDevice: Device | null = null;

  constructor(
    readonly apiUrl: string,
    readonly credentials: SignInRequest,
  ) {
    this.device = this.createAppDevice();
  }

  get isSignedIn(): boolean {
    return this.device.store.getState().session !== null;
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

  /** The storage key of the shard that holds the record, once it has been pulled. */
  findShardKey(recordId: string): string | undefined {
    const { scopePrefix } = getUserKeys(this.state.user.id);
    const entry = [...this.storage.values].find(
      ([key, value]) => key.startsWith(scopePrefix) && value.includes(`"id":"${recordId}"`),
    );
    return entry?.[0];
  }

  syncNow(): Promise<void> {
    return this.session.sync.syncNow();
  }

  /** From this call on, the current instance can neither write to storage nor send a request. */
  killApp(): void {
    this.runningDevice = null;
  }

  /** Discards everything in memory and loads the app from storage. */
  async restartApp(): Promise<void> {
    this.killApp();
    if (this.isSignedIn) {
      await closeSession(this.session);
    }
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

  protected sendToServer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    config.headers.set(createClientAddressHeader());
    return sendHttpRequest(config);
  }

  protected async sendRequest(
    config: InternalAxiosRequestConfig,
    network = this.network,
  ): Promise<AxiosResponse> {
    if (network === 'online') {
      return this.sendToServer(config);
    }
    if (network === 'htmlPortal' || network === 'jsonPortal') {
      const data = CAPTIVE_PORTAL_BODIES[network];
      return { status: 200, statusText: 'OK', headers: {}, data, config };
    }
    if (network === 'losingReplies') {
      await Promise.allSettled([this.sendToServer(config)]);
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  private createAppDevice(): Device {
    const { apiUrl, storage } = this;
    const runUnlessKilled = <Result>(operation: () => Promise<Result>): Promise<Result> =>
      this.runningDevice === device
        ? operation()
        : Promise.reject(new Error('The app was killed.'));
    const device: Device = createDevice({
      apiUrl,
      adapter: (config) => runUnlessKilled(() => this.sendRequest(config)),
      storage: {
        getAllKeys: () => storage.getAllKeys(),
        getItem: (key) => storage.getItem(key),
        multiSet: (entries) => runUnlessKilled(() => storage.multiSet(entries)),
        multiRemove: (keys) => runUnlessKilled(() => storage.multiRemove(keys)),
      },
      fetchStream: fetch,
      createId: () => this.createId(),
    });
    this.runningDevice = device;
    return device;
  }

  protected createId(): string {
    return randomUUID();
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
