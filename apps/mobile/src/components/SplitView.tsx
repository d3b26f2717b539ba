import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, size, useWidthClass } from '@/theme';

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only in an expanded window. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isExpanded = useWidthClass() === 'expanded';
  return (
    <View style={styles.container}>
      <View style={isExpanded ? styles.listPane : styles.pane}>{list}</View>
      {isExpanded && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: size.listPaneWidth, borderRightWidth: 1, borderRightColor: colors.divider },
  pane: { flex: 1 },
}));
