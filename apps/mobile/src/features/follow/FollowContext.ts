import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRealtimeClient } from '@/sync/SyncClientsContext';
import { useRequiredContext } from '@/useRequiredContext';

import type { FollowClient, FollowState } from './followClient';

export const FollowContext = createContext<FollowClient | null>(null);

export function useFollowClient(): FollowClient {
  return useRequiredContext(FollowContext, 'FollowProvider');
}

export function useFollowState<Value>(selectValue: (state: FollowState) => Value): Value {
  return useStore(useFollowClient().store, selectValue);
}

export function useFollowerIds(bandId: string): string[] {
  return useFollowState((state) => state.sessionByBandId[bandId]?.followerIds) ?? [];
}

export function useIsConnected(): boolean {
  return useStore(useRealtimeClient().connectionStore, (state) => state.isConnected);
}
