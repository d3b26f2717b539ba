import { FlashList } from '@shopify/flash-list';
import type { PastePreview, PreviewItem } from '@standlight/core/editing';
import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@/components/chart/useMeasuredSize';
import { EmptyState } from '@/components/EmptyState';
import { spacing } from '@/theme';

import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';

interface PreviewPaneProps extends PastePreview {
  onToggleLine: (item: PreviewItem) => void;
}

export const PreviewPane = memo(function PreviewPane({
  songs,
  items,
  onToggleLine,
}: PreviewPaneProps): ReactNode {
  const { width, onLayout } = useMeasuredSize();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View testID="paste-preview" onLayout={onLayout} style={styles.pane}>
      {songs.length === 0 ? (
        <EmptyState
          icon={ScanText}
          title="Preview"
          message="Copy a song from a chord site or a message, then tap Paste. The chart appears here."
        />
      ) : (
        <FlashList
          data={items}
          getItemType={(item) => item.kind}
          renderItem={({ item }) => <PreviewRow item={item} width={width} onPress={onToggleLine} />}
          ListHeaderComponent={<PreviewHeader songs={songs} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ pane: { flex: 1 } });
