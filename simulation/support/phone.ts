import assert from 'node:assert/strict';

import { addListener } from '@reduxjs/toolkit';
import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { ApiError } from '@/services/api/errors';
import type { User } from '@/services/api/types';
import { createHealthMonitor } from '@/services/healthMonitor';
import { createRealtime, type Realtime } from '@/services/realtime';
import { createStore, selectCurrentUser, signIn, type AppDispatch, type Notice } from '@/store';
import { mutationConfirmed, mutationsDropped, noticeRaised } from '@/store/actions';
import type { Mutation } from '@/store/mutations/registry';
import { accountApi } from '@/store/queries/account';
import { baseApi } from '@/store/queries/baseApi';
import { mutationQueued } from '@/store/slices/queue';
import { createFakeServices } from '@/testing/fakeServices';

import { waitUntil } from './waitUntil';

const HEALTH_POLL_INTERVAL_MS = 100;

export type Fault = 'lostRequest' | 'lostResponse' | 'serverError';

/** A write that the server answered with a body, whether or not the phone received it. */
export type Commit = { mutationId: string; response: Record<string, unknown> };

export type Outcome = 'queued' | 'confirmed' | 'refused' | 'cancelled';

/** The app's real store, queue and socket on a network that fails on demand. */
export class Phone {
  readonly commits: Commit[] = [];
  readonly outcomes = new Map<string, { mutation: Mutation; outcome: Outcome }>();
  readonly notices: Notice[] = [];
  clockSkewMs = 0;
  /** Decides the fate of each request and chat message. */
  chooseFault: (route: string) => Fault | undefined = () => undefined;

  private readonly device = createFakeServices();
  private hasNetwork = true;
  private app;

  constructor(
    private readonly apiUrl: string,
    private readonly name: string,
  ) {
    this.app = this.launch();
  }

  static async signIn(apiUrl: string, name: string): Promise<Phone> {
    const phone = new Phone(apiUrl, name);
    await waitUntil(() => assert.ok(!phone.state.session.isRestoring));
    assert.equal(await phone.dispatch(signIn()), 'signedIn');
    await phone.dispatch(accountApi.endpoints.updateProfile.initiate({ handle: name })).unwrap();
    return phone;
  }

  get dispatch(): AppDispatch {
    return this.app.store.dispatch;
  }

  get state() {
    return this.app.store.getState();
  }

  get user(): User {
    const user = selectCurrentUser(this.state);
    assert.ok(user, `${this.name} is signed out`);
    return user;
  }

  get isConnected(): boolean {
    return this.hasNetwork;
  }

  /** Reads from the server as this phone's user, past the store and the faults. */
  async readServer<Body>(url: string): Promise<Body> {
    const headers = { Authorization: `Bearer ${this.state.session.token}` };
    return (await axios.get<Body>(url, { baseURL: this.apiUrl, headers })).data;
  }

  async setConnected(hasNetwork: boolean): Promise<void> {
    this.hasNetwork = hasNetwork;
    await this.app.connectivity.checkIsOnline();
  }

  async waitForEmptyQueue(timeoutMs?: number): Promise<void> {
    await waitUntil(() => assert.deepEqual(this.state.queue.mutations, []), timeoutMs);
  }

  /** Kills the app: unwritten state is lost, and requests in flight still reach the server. */
  async restart(): Promise<void> {
    this.stop();
    this.app = this.launch();
    await waitUntil(() => assert.ok(this.state.session.user));
  }

  stop(): void {
    this.app.kill();
  }

  private getFault(route: string): Fault | undefined {
    return this.hasNetwork ? this.chooseFault(route) : 'lostRequest';
  }

  private createAdapter(isKilled: () => boolean): AxiosAdapter {
    const httpAdapter = axios.getAdapter('http');
    return async (config) => {
      const networkError = new AxiosError('injected fault', AxiosError.ERR_NETWORK, config);
      const fault = isKilled()
        ? 'lostRequest'
        : this.getFault(`${config.method?.toUpperCase()} ${config.url}`);
      if (fault === 'lostRequest') throw networkError;
      if (fault === 'serverError') {
        const data = JSON.stringify({ code: 'internal_error', message: 'injected fault' });
        return { status: 500, statusText: '', headers: {}, data, config };
      }

      const response = await httpAdapter(config);
      assert.ok(response.status < 500, `${config.url} answered ${response.status}`);
      const mutationId = config.headers.get('Idempotency-Key');
      if (typeof mutationId === 'string' && response.status < 204) {
        this.commits.push({ mutationId, response: JSON.parse(response.data) });
      }
      if (fault === 'lostResponse' || !this.hasNetwork || isKilled()) throw networkError;
      return response;
    };
  }

  private createSocket(): Realtime {
    const realtime = createRealtime(this.apiUrl);
    return {
      ...realtime,
      sendMessage: async (message) => {
        const networkError = new ApiError({ status: null, code: 'network_error' });
        const fault = this.getFault('message:send');
        if (fault && fault !== 'lostResponse') throw networkError;
        const storedMessage = await realtime.sendMessage(message);
        if (fault) throw networkError;
        return storedMessage;
      },
    };
  }

  private launch() {
    let isKilled = false;
    const connectivity = createHealthMonitor(async () => this.hasNetwork, HEALTH_POLL_INTERVAL_MS);
    const store = createStore(
      {
        ...this.device,
        apiUrl: this.apiUrl,
        connectivity,
        signIn: {
          requestCredential: async () => ({ idToken: `dev-token:${this.name}`, nonce: '1' }),
        },
        getCurrentTime: () => Date.now() + this.clockSkewMs,
      },
      { httpAdapter: this.createAdapter(() => isKilled), realtime: this.createSocket() },
    );

    const record = (mutation: Mutation, outcome: Outcome): void =>
      void this.outcomes.set(mutation.id, { mutation, outcome });
    const stopRecording = store.dispatch(
      addListener({
        predicate: () => true,
        effect: (action) => {
          if (noticeRaised.match(action)) this.notices.push(action.payload);
          if (mutationQueued.match(action)) record(action.payload, 'queued');
          if (mutationConfirmed.match(action)) record(action.payload.mutation, 'confirmed');
          if (mutationsDropped.match(action)) {
            const { mutations, code } = action.payload;
            mutations.forEach((mutation) => record(mutation, code ? 'refused' : 'cancelled'));
          }
        },
      }),
    );

    const stopProcesses = store.start();
    void connectivity.checkIsOnline();
    return {
      store,
      connectivity,
      kill() {
        isKilled = true;
        stopRecording();
        stopProcesses();
        store.dispatch(baseApi.util.resetApiState());
      },
    };
  }
}
