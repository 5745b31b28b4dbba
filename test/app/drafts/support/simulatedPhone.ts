import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createApiClient } from '@gareichi/core/client/apiClient';
import { RequestError } from '@gareichi/core/errors/requestError';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { expect, vi } from 'vitest';
import type { Draft } from '../../../../app/src/domain/drafts/draft';
import { draftActivitySlice } from '../../../../app/src/domain/drafts/draftActivitySlice';
import type { DraftContext } from '../../../../app/src/domain/drafts/draftContext';
import { DraftService } from '../../../../app/src/domain/drafts/draftService';
import { draftActions, draftsSlice } from '../../../../app/src/domain/drafts/draftsSlice';
import type { DraftEdit } from '../../../../app/src/domain/drafts/editDraft';
import { createMemoryTokenStore } from '../../../../dev/server/memberClients';
import type { Member } from '../../../support/members';
import { MemoryDevice, type OperationHook, type OperationName } from './memoryDevice';

export type RequestFault = 'internal_error' | 'unauthenticated' | 'lost_reply';

const sendOverHttp = axios.getAdapter('http');

/** Runs the app's draft logic and API client against a real server, on a device that can fail. */
export class SimulatedPhone {
  readonly device = new MemoryDevice();
  /** Each request that left the phone, as `POST /media`. */
  readonly requestLog: string[] = [];
  /** The draft that the methods below act on. */
  readonly draftId = randomUUID();
  getRequestFault: (request: string) => RequestFault | undefined = () => undefined;
  onOperation: (name: OperationName) => void = () => undefined;

  private readonly tokenStore = createMemoryTokenStore();
  private userId: string | null = null;
  private isOnline = true;
  private process: ReturnType<SimulatedPhone['createProcess']>;

  constructor(private readonly serverUrl: string) {
    this.process = this.createProcess();
  }

  get store(): DraftContext['store'] {
    return this.process.store;
  }

  get service(): DraftService {
    return this.process.service;
  }

  get draft(): Draft | undefined {
    return this.store.getState().drafts[this.draftId];
  }

  /** Aborted when the current process is killed. */
  get killSignal(): AbortSignal {
    return this.process.killController.signal;
  }

  /** No operation of the killed process completes, and its temporary files are deleted. */
  killApp(): void {
    this.process.killController.abort();
    this.device.temporaryFiles.clear();
  }

  async restartApp(): Promise<void> {
    this.killApp();
    this.process = this.createProcess();
    await this.service.startService();
  }

  async signIn(member: Member): Promise<void> {
    this.userId = member.id;
    await this.tokenStore.writeTokens(member.tokens);
  }

  goOffline(): void {
    this.isOnline = false;
  }

  goOnline(): void {
    this.isOnline = true;
    this.service.resumeWork();
  }

  editDraft(edit: DraftEdit): void {
    this.store.dispatch(draftActions.draftEdited({ draftId: this.draftId, edit }));
  }

  addPhotos(photos: Buffer[]): Promise<string> {
    this.device.pickerPhotos = photos;
    return this.service.photoImporter.addPhotos(this.draftId, 'library');
  }

  async publishDraft(): Promise<void> {
    this.service.queuePublish(this.draftId);
    await this.waitUntilIdle();
  }

  countRequests(request: string): number {
    return this.requestLog.filter(loggedRequest => loggedRequest === request).length;
  }

  /** Resolves once no task is running, or the process is killed. */
  async waitUntilIdle(): Promise<void> {
    const { store, killSignal } = this;
    await vi.waitFor(
      async () => {
        // Device operations are microtasks, so they have all finished after one macrotask.
        await setImmediate();
        const { photoTasks, publishTasks } = store.getState().draftActivity;
        const tasks = [...Object.values(photoTasks), ...Object.values(publishTasks)];
        expect(killSignal.aborted || tasks.every(task => task.status !== 'running')).toBe(true);
      },
      { interval: 2, timeout: 20_000 },
    );
  }

  private createProcess() {
    const killController = new AbortController();
    const beforeOperation: OperationHook = async name => {
      if (!killController.signal.aborted) {
        this.onOperation(name);
      }
      if (killController.signal.aborted) {
        await new Promise(() => undefined);
      }
    };
    const store = configureStore({ reducer: combineSlices(draftsSlice, draftActivitySlice) });
    const service = new DraftService({
      store,
      api: createApiClient({
        http: axios.create({
          baseURL: this.serverUrl,
          proxy: false,
          adapter: config => this.sendRequest(config, beforeOperation),
        }),
        tokenStore: this.tokenStore,
        getLanguage: () => 'en',
        onSessionExpired: () => (this.userId = null),
      }),
      device: this.device.createServices(beforeOperation),
      getUserId: () => this.userId,
      isOnline: () => this.isOnline,
      firstRetryDelayMs: 0,
    });
    return { store, service, killController };
  }

  private async sendRequest(
    config: InternalAxiosRequestConfig,
    beforeOperation: OperationHook,
  ): Promise<AxiosResponse> {
    await beforeOperation('request');
    if (!this.isOnline) {
      throw new Error('The phone is offline');
    }
    const request = `${config.method?.toUpperCase()} ${config.url}`;
    this.requestLog.push(request);
    // A refresh follows only an injected 401, and refusing it ends the session.
    const fault =
      request === 'POST /auth/refresh' ? 'unauthenticated' : this.getRequestFault(request);
    if (fault === 'internal_error' || fault === 'unauthenticated') {
      const error = new RequestError(fault);
      return {
        status: error.status,
        statusText: '',
        headers: {},
        config,
        data: error.toBody('en'),
      };
    }

    const response = await sendOverHttp(config);
    await beforeOperation('response');
    if (fault === 'lost_reply' || !this.isOnline) {
      throw new Error('The reply was lost');
    }
    return response;
  }
}
