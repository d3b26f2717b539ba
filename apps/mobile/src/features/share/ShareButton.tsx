import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';
import { ExportRows } from '@/features/export/ExportRows';
import type { ExportTarget } from '@/features/export/loadExportDocument';
import { spacing } from '@/theme';

import { LinkRows } from './LinkRows';

export function ShareButton({ target, title }: { target: ExportTarget; title: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <IconButton icon={Share} label="Share and export" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={`Share ${target.type}`} layout="rows" onClose={closeSheet}>
          <LinkRows target={target} title={title} />
          <SectionLabel style={styles.label}>Export as you see it</SectionLabel>
          <ExportRows target={target} onExported={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xxs },
});
