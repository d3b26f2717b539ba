import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/useRequiredContext';

import { DialogProvider } from './DialogProvider';
import { SheetFrame } from './SheetFrame';
import { createSheetStore, type SheetStore, SheetStoreContext } from './sheetStore';

/**
 * Draws sheets above `children`, in the same native window. React Native's Modal would take the
 * pedal's key focus on Android, and block system pickers on iOS while it closes.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createSheetStore);
  return (
    <SheetStoreContext value={store}>
      <DialogProvider>
        <View style={styles.host}>
          <CoveredContent>{children}</CoveredContent>
          <SheetStack store={store} />
        </View>
      </DialogProvider>
    </SheetStoreContext>
  );
}

export function useHasOpenSheet(): boolean {
  const store = useRequiredContext(SheetStoreContext, 'SheetHost');
  return useStore(store, (state) => state.entries.some((entry) => entry.isOpen));
}

function CoveredContent({ children }: PropsWithChildren): ReactNode {
  const isCovered = useHasOpenSheet();
  const browserProps = Platform.OS === 'web' && { inert: isCovered };
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.content} {...browserProps}>
      {children}
    </View>
  );
}

function SheetStack({ store }: { store: SheetStore }): ReactNode {
  const { entries, removeSheet } = useStore(store);
  const topEntry = entries.findLast((entry) => entry.isOpen);
  return entries.map((entry) => (
    <SheetFrame
      key={entry.id}
      isOpen={entry.isOpen}
      isTopmost={entry === topEntry}
      onExited={() => removeSheet(entry.id)}
      {...entry.props}
    />
  ));
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
