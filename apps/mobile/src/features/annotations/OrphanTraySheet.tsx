import { type Annotation, getMarkBounds, projectAnnotation } from '@standlight/core';
import { groupBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { createStyles, spacing } from '@/theme';

import { MarkShape } from './MarkShape';

interface OrphanTraySheetProps {
  orphans: Annotation[];
  onAttach: (annotations: Annotation[]) => void;
  onDelete: (annotations: Annotation[]) => void;
  onClose: () => void;
}

const PREVIEW_FONT_SIZE = 18;
const MAX_PREVIEW_SIZE = { width: 96, height: 40 };

/** Lists orphans by their former line, so that a handwritten note moves as a whole. */
export function OrphanTraySheet({
  orphans,
  onAttach,
  onDelete,
  onClose,
}: OrphanTraySheetProps): ReactNode {
  const styles = useStyles();
  const groups = groupBy(orphans, (orphan) => `${orphan.lineHash} ${orphan.occurrenceIndex}`);
  return (
    <Sheet title="Orphaned marks" onClose={onClose}>
      <Text color="textSecondary">The lines you drew these on were changed or removed.</Text>
      {Object.entries(groups).map(([key, group]) => (
        <View key={key} style={styles.group}>
          <Text variant="rowTitle" numberOfLines={2}>
            {group[0]?.lineText}
          </Text>
          <View aria-hidden style={styles.row}>
            {group.map((annotation) => (
              <MarkPreview key={annotation.id} annotation={annotation} />
            ))}
          </View>
          <View style={styles.row}>
            <Button
              label="Attach to a line"
              onPress={() => onAttach(group)}
              style={styles.attach}
            />
            <IconButton
              icon={Trash}
              label={group.length === 1 ? 'Delete mark' : 'Delete marks'}
              variant="tonal"
              color="error"
              onPress={() => onDelete(group)}
            />
          </View>
        </View>
      ))}
    </Sheet>
  );
}

function MarkPreview({ annotation }: { annotation: Annotation }): ReactNode {
  const mark = projectAnnotation(annotation, { x: 0, y: 0 }, PREVIEW_FONT_SIZE);
  const { x, y, width, height } = getMarkBounds(mark, PREVIEW_FONT_SIZE);
  return (
    <Svg
      width={Math.min(width, MAX_PREVIEW_SIZE.width)}
      height={Math.min(height, MAX_PREVIEW_SIZE.height)}
      viewBox={`${x} ${y} ${width} ${height}`}
    >
      <MarkShape mark={mark} fontSize={PREVIEW_FONT_SIZE} />
    </Svg>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  attach: { flex: 1 },
}));
