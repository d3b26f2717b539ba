import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useColors } from '@/theme';

import { useExportAll } from './useExportAll';

export function ExportAllRow(): ReactNode {
  const colors = useColors();
  const { exportAll, isExporting } = useExportAll();
  return (
    <ListRow
      icon={Archive}
      label="Export all"
      description="Songs, setlists, files and marks in one zip"
      accessory={
        isExporting ? (
          <ActivityIndicator color={colors.textSecondary} aria-label="Exporting" />
        ) : undefined
      }
      onPress={exportAll}
    />
  );
}
