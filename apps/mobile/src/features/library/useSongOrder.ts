import { SONG_ORDERS, type SongOrder } from '@standlight/core';

import { useDialogs } from '@/components/sheets/DialogProvider';
import type { Reader } from '@/db/database';
import { defineDeviceValue } from '@/db/repositories/deviceValues';
import { deviceValues } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { useWrite } from '@/db/useWrite';

const DEFAULT_ORDER: SongOrder = 'title';
const LABEL_BY_ORDER: Record<SongOrder, string> = {
  title: 'Title',
  artist: 'Artist',
  createdAt: 'Recently added',
  updatedAt: 'Recently edited',
};

const storedOrder = defineDeviceValue<SongOrder>('librarySongOrder');

export async function readSongOrder(reader: Reader): Promise<SongOrder> {
  return (await storedOrder.readValue(reader)) ?? DEFAULT_ORDER;
}

/** The Library's sort order, which is remembered on this device. */
export function useSongOrder(): { order: SongOrder; showOrderMenu: () => void } {
  const { showMenu } = useDialogs();
  const runWrite = useWrite();
  const { data: order = DEFAULT_ORDER } = useLiveQuery({
    queryKey: ['songOrder'],
    tables: [deviceValues],
    readData: readSongOrder,
  });

  const items = SONG_ORDERS.map((option) => ({
    label: LABEL_BY_ORDER[option],
    isSelected: option === order,
    onPress: () => runWrite((transaction) => storedOrder.writeValue(transaction, option)),
  }));
  return { order, showOrderMenu: () => showMenu({ title: 'Sort by', items }) };
}
