import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { ToggleRow } from '@/components/ToggleRow';
import { countDeviceOnlyData, DEVICE_ONLY_TABLES } from '@/db/repositories/deviceOnlyData';
import { useLiveQuery } from '@/db/useLiveQuery';

import { RemovalButtons } from './RemovalButtons';
import { listSignOutWarnings } from './signOutWarnings';
import { useSignOut } from './useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const signOut = useSignOut();
  const [shouldRemoveData, setShouldRemoveData] = useState(false);
  const { data: counts, isPending } = useLiveQuery({
    queryKey: ['deviceOnlyCounts'],
    tables: DEVICE_ONLY_TABLES,
    readData: countDeviceOnlyData,
  });
  if (isPending) return null;

  const warnings = counts
    ? listSignOutWarnings(counts, shouldRemoveData)
    : ["Couldn't check whether everything has synced."];
  const confirmSignOut = (): Promise<void> => signOut({ shouldRemoveData });
  const footer = (
    <>
      {shouldRemoveData ? (
        <RemovalButtons confirmLabel="Sign out and remove" onConfirm={confirmSignOut} />
      ) : (
        <Button variant="primary" label="Sign out" onPress={confirmSignOut} />
      )}
      <Button variant="plain" label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Sign out?" footer={footer} onClose={onClose}>
      {warnings.map((warning) => (
        <InlineError key={warning} message={warning} />
      ))}
      <Text color="textSecondary">
        {shouldRemoveData
          ? 'What has synced stays in your account.'
          : 'Your library stays on this device for your next sign-in. Other accounts see none of it.'}
      </Text>
      <ToggleRow
        label="Remove my library from this device"
        value={shouldRemoveData}
        onChange={setShouldRemoveData}
      />
    </Sheet>
  );
}
