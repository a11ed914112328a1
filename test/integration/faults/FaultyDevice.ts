// A device that injects one fault per step, and logs each request that reaches the server.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { AxiosError, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { SignInRequest } from '@/lib/api/generated/types.gen';

import { TestDevice } from '../devices';
import { countEvent } from './coverage';
import { type Fault, NETWORK_FAULTS, NO_FAULT, selectItem } from './schedules';

/** A request and the server's reply, whether or not the reply reached the app. */
export interface Exchange {
  /** The method and the path, with `{id}` for each UUID. */
  route: string;
  token: string;
  requestBody: string;
  status: number;
  responseBody: string;
}

function describeExchange({ config, status, data }: AxiosResponse): Exchange {
  const path = new URL(config.url!).pathname.replace(/[\da-f-]{36}/, '{id}');
  return {
    route: `${config.method!.toUpperCase()} ${path}`,
    token: String(config.headers.Authorization).replace('Bearer ', ''),
    requestBody: config.data,
    status,
    responseBody: data,
  };
}

function getKeyType(key: string): string {
  return (
    /cursor|profile|outbox|rejection|credentials|revocation|deviceId/.exec(key)?.[0] ?? 'shard'
  );
}

export class FaultyDevice extends TestDevice {
  /** The exchanges that the model has not processed yet, oldest first. */
  readonly exchanges: Exchange[] = [];
  /** Straight after a save, this is the id of its mutation. */
  lastCreatedId = '';

  private fault = NO_FAULT;
  private requestCount = 0;
  private writeCount = 0;
  private readonly pendingRequests: Promise<unknown>[] = [];
  private readonly pushRequests: InternalAxiosRequestConfig[] = [];

  constructor(apiUrl: string, credentials: SignInRequest) {
    super(apiUrl, credentials);
    this.storage.beforeWrite = (key, value) => this.injectStorageFault(key, value);
  }

  /** Runs `operation` and the background work that it starts, and restarts the app if it crashed. */
  async runWithFault(fault: Fault, operation: () => Promise<unknown>): Promise<void> {
    this.fault = fault;
    this.requestCount = 0;
    this.writeCount = 0;
    await operation();
    await this.waitUntilIdle();
    this.fault = NO_FAULT;
    if (!this.runningDevice) {
      await this.restartApp();
    }
  }

  /** Delivers an earlier push, lost or not, as a proxy does that delays or retries requests. */
  async repeatPush(selector: number): Promise<void> {
    const config = selectItem(this.pushRequests, selector);
    if (config) {
      countEvent('repeatPush');
      await Promise.allSettled([this.sendToServer(config)]);
    }
  }

  protected override createId(): string {
    this.lastCreatedId = super.createId();
    return this.lastCreatedId;
  }

  protected override sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const faultType = this.fault.index === this.requestCount ? this.fault.type : 'none';
    this.requestCount += 1;
    if (this.network === 'offline') {
      return super.sendRequest(config);
    }
    if (config.url!.endsWith('/sync/push')) {
      this.pushRequests.push(config);
      if (faultType === 'duplicatePush') {
        countEvent(faultType);
        void this.sendToServer(config);
      }
    }
    const networkFault = NETWORK_FAULTS.find((type) => type === faultType);
    if (networkFault) {
      countEvent(networkFault);
    }
    return super.sendRequest(config, networkFault);
  }

  protected override sendToServer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    // The model needs every reply, so closing a session must not abort the request.
    const request = super.sendToServer({ ...config, signal: undefined });
    const logResponse = (response: AxiosResponse) =>
      this.exchanges.push(describeExchange(response));
    this.pendingRequests.push(
      request.then(logResponse, (error: AxiosError) =>
        error.response ? logResponse(error.response) : Promise.reject(error),
      ),
    );
    return request;
  }

  /** Storage is in memory, so the app is idle once no microtask and no request is pending. */
  private async waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(this.pendingRequests.splice(0));
      await flushMicrotasks();
    } while (this.pendingRequests.length > 0);
  }

  private injectStorageFault(key: string, value: string | null): void {
    const faultType = this.writeCount >= this.fault.index ? this.fault.type : 'none';
    this.writeCount += 1;
    if (faultType === 'crash') {
      countEvent(`crash before ${getKeyType(key)}`);
      this.killApp();
      throw new Error('The app was killed.');
    }
    if (value !== null && (faultType === 'fullStorage' || faultType === 'failedFlush')) {
      countEvent(faultType);
      if (faultType === 'failedFlush') {
        this.storage.values.set(key, value);
      }
      throw new Error('The disk is full.');
    }
  }
}
