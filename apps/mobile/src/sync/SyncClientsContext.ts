import { createContext } from 'react';

import { useRequiredContext } from '@/useRequiredContext';

import type { RealtimeClient } from './realtimeClient';
import type { SyncEngine } from './syncEngine';

export const SyncClientsContext = createContext<{
  engine: SyncEngine;
  realtimeClient: RealtimeClient;
} | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncClientsContext, 'SyncProvider').engine;
}

export function useRealtimeClient(): RealtimeClient {
  return useRequiredContext(SyncClientsContext, 'SyncProvider').realtimeClient;
}
