import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Reader, Transaction } from '@/db/database';
import { defineDeviceValue } from '@/db/repositories/deviceValues';

import type { PlaySession } from './playStore';

/** Longer than any gig. The app that is opened on the next day starts in the Library. */
const MAX_AGE_MS = hoursToMilliseconds(8);

/** Exists only while Play Mode is open, so finding it at launch means that the app was ended. */
const savedSession = defineDeviceValue<{ session: PlaySession; savedAt: number }>('playSession');

export async function findSavedSession(reader: Reader): Promise<PlaySession | null> {
  const saved = await savedSession.readValue(reader);
  return saved && Date.now() - saved.savedAt < MAX_AGE_MS ? saved.session : null;
}

export function saveSession(transaction: Transaction, session: PlaySession): Promise<void> {
  return savedSession.writeValue(transaction, { session, savedAt: Date.now() });
}

export const deleteSavedSession = savedSession.deleteValue;
