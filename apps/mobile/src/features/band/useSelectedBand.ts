import type { UseQueryResult } from '@tanstack/react-query';

import { listBands } from '@/db/repositories/bands';
import { defineDeviceValue } from '@/db/repositories/deviceValues';
import { type Band, bands, deviceValues } from '@/db/schema';
import { useLiveQuery } from '@/db/useLiveQuery';
import { useWrite } from '@/db/useWrite';

const selectedBandId = defineDeviceValue<string>('selectedBandId');

/** The band that the Band tab shows: the one last selected on this device, or else the first. */
export function useSelectedBand(): UseQueryResult<Band | null> {
  return useLiveQuery({
    queryKey: ['selectedBand'],
    tables: [bands, deviceValues],
    readData: async (reader) => {
      const allBands = await listBands(reader);
      const bandId = await selectedBandId.readValue(reader);
      return allBands.find((band) => band.id === bandId) ?? allBands[0] ?? null;
    },
  });
}

export function useSelectBand(): (bandId: string) => Promise<unknown> {
  const runWrite = useWrite();
  return (bandId) => runWrite((transaction) => selectedBandId.writeValue(transaction, bandId));
}
