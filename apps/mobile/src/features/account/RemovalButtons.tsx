import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useExportAll } from '@/features/backup/useExportAll';

interface RemovalButtonsProps {
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
}

/** Offers an export before data is removed, and disables the removal while that runs. */
export function RemovalButtons({
  confirmLabel,
  isBusy = false,
  onConfirm,
}: RemovalButtonsProps): ReactNode {
  const { exportAll, isExporting } = useExportAll();
  return (
    <>
      <Button
        icon={Archive}
        label="Export all first"
        isBusy={isExporting}
        isDisabled={isBusy}
        onPress={exportAll}
      />
      <Button
        variant="destructive"
        label={confirmLabel}
        isBusy={isBusy}
        isDisabled={isExporting}
        onPress={onConfirm}
      />
    </>
  );
}
