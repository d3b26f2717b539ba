import { debounce } from 'es-toolkit';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Database } from '@/db/database';
import { useDatabase } from '@/db/DatabaseContext';
import { useServices } from '@/services/ServicesContext';

import { usePlayStore } from './playStore';
import { deleteSavedSession, findSavedSession, saveSession } from './savedSession';

/** Keeps the write out of the frame that paints a page turn. */
const SAVE_DELAY_MS = 100;

/** Saves the position while Play Mode is open, and reopens it if the app was ended there. */
export function PlayRecovery(): null {
  const database = useDatabase();
  const { reporting } = useServices();
  const pathname = usePathname();
  const isPlaying = pathname === '/play' || pathname === '/follow';
  const isLaunchRef = useRef(true);
  const reportError = (error: unknown): void => reporting.reportError(error, 'Play Mode recovery');

  const saveCurrentSession = useEffectEvent(() => {
    const { setlistId, position, returnPosition, followedBandId } = usePlayStore.getState();
    if (!position) return;
    const session = { setlistId, position, returnPosition, followedBandId };
    database.runTransaction((transaction) => saveSession(transaction, session)).catch(reportError);
  });

  const reopenOrDeleteSession = useEffectEvent((isLaunch: boolean) => {
    // A link that launched the app takes precedence.
    if (isLaunch && pathname === '/') reopenSavedSession(database).catch(reportError);
    else database.runTransaction(deleteSavedSession).catch(reportError);
  });

  useEffect(() => {
    const isLaunch = isLaunchRef.current;
    isLaunchRef.current = false;
    if (!isPlaying) return reopenOrDeleteSession(isLaunch);

    const scheduleSave = debounce(() => saveCurrentSession(), SAVE_DELAY_MS);
    scheduleSave();
    const unsubscribe = usePlayStore.subscribe((state, previous) => {
      if (state.position !== previous.position) scheduleSave();
    });
    return () => {
      unsubscribe();
      scheduleSave.cancel();
    };
  }, [isPlaying]);

  return null;
}

async function reopenSavedSession(database: Database): Promise<void> {
  const session = await findSavedSession(database);
  if (!session) return;
  const { setlistId, position, followedBandId } = session;
  if (followedBandId)
    return router.push({ pathname: '/follow', params: { bandId: followedBandId } });
  router.push({
    pathname: '/play',
    params: setlistId ? { setlistId } : { songId: position.songId },
  });
}
