import axios, { type InternalAxiosRequestConfig } from 'axios';

import { OfflineError } from '@/api/errors';
import type { Session } from '@/api/types';
import type { Song } from '@/db/schema';

import { createNodeDevice } from '../nodeDevice';

export interface Fault {
  method: 'get' | 'post';
  lostPart: 'request' | 'response';
}

interface DeviceState {
  clockSkewMs: number;
  fault?: Fault;
  /** The song as it was when its editor opened. */
  editorSong?: Song;
  /** Runs once, after the server has processed a request and before the device gets the response. */
  onResponsePending?: () => Promise<unknown>;
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

let idCount = 0;

/** These ids sort in the order of their creation, so a seed picks the same entities in each run. */
function createSequentialId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** A device whose network and clock the simulation controls. */
export async function createSimulatedDevice(
  baseURL: string,
  session: Session,
  clockSkewMs: number,
) {
  const state: DeviceState = { clockSkewMs };
  const pushRequests: InternalAxiosRequestConfig[] = [];
  const sendRequest = axios.getAdapter('http');

  async function sendFaultyRequest(config: InternalAxiosRequestConfig) {
    const { fault, onResponsePending } = state;
    const lostPart = fault?.method === config.method ? fault?.lostPart : undefined;
    if (config.url === '/sync' && config.method === 'post') pushRequests.push(config);
    if (lostPart === 'request') throw new Error('The request was lost.');

    const response = await sendRequest(config);
    state.onResponsePending = undefined;
    await onResponsePending?.();
    if (lostPart === 'response') throw new Error('The response was lost.');
    return response;
  }

  const http = axios.create({ baseURL, adapter: sendFaultyRequest });
  const app = await createNodeDevice(http, session, {
    getDeviceTime: () => Date.now() + state.clockSkewMs,
    createId: createSequentialId,
  });

  async function runSyncCycle(fault?: Fault) {
    state.fault = fault;
    try {
      await app.pushChanges();
      await app.pullChanges();
    } catch (error) {
      const isInjected = error instanceof OfflineError && error.message.endsWith('was lost.');
      if (!isInjected) throw error;
    }
  }

  return { app, state, pushRequests, sendRequest, runSyncCycle };
}
