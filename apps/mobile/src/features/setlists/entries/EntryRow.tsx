import { compact } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { KeyBadge } from '@/components/KeyBadge';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Text } from '@/components/Text';
import { createStyles, DRAG_SHADOW, PRESSED_OPACITY, radius, size, spacing } from '@/theme';

import { openEntry } from '../setlistRoutes';
import { buildEntryMenu, type EntryMenuOptions } from './buildEntryMenu';
import { describeEntry } from './describeEntry';
import { DragHandle } from './DragHandle';

interface EntryRowProps extends EntryMenuOptions {
  isDragged: boolean;
  onDragStart: () => void;
}

export function EntryRow({
  entry,
  index,
  entryCount,
  actions,
  isDragged,
  onDragStart,
}: EntryRowProps): ReactNode {
  const { title } = entry.song;
  const styles = useStyles();
  const { showMenu } = useDialogs();
  const { keyName, details } = useMemo(() => describeEntry(entry), [entry]);
  const items = buildEntryMenu({ entry, index, entryCount, actions });
  const openMenu = (): void => void showMenu({ title, items });
  const keyBadge = (
    <KeyBadge keyName={keyName} isHighlighted={entry.keyOverride !== null} style={styles.badge} />
  );

  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <Pressable
        testID="entry-row"
        role="button"
        aria-label={compact([`${index + 1}. ${title}`, details]).join(', ')}
        accessibilityActions={items.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          items.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() => openEntry(entry)}
        onLongPress={openMenu}
        style={({ pressed }) => [styles.song, pressed && styles.pressed]}
      >
        <Text variant="metadata" color="textTertiary" style={styles.number}>
          {index + 1}
        </Text>
        <View style={styles.texts}>
          <Text testID="entry-title" variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {details !== '' && (
            <Text variant="metadata" color="textSecondary" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </Pressable>
      {actions ? (
        <Pressable
          role="button"
          aria-label={`Key for ${title}: ${keyName ?? 'none'}`}
          onPress={() => actions.editKey(entry)}
          style={({ pressed }) => [styles.keyButton, pressed && styles.pressed]}
        >
          {keyBadge}
        </Pressable>
      ) : (
        keyBadge
      )}
      <IconButton
        icon={Ellipsis}
        label={`Options for ${title}`}
        color="textTertiary"
        onPress={openMenu}
      />
      {actions && <DragHandle onDragStart={onDragStart} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xxs,
    borderRadius: radius.md,
  },
  dragged: { backgroundColor: colors.surfaceRaised, boxShadow: DRAG_SHADOW },
  song: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  number: { minWidth: 28, paddingRight: spacing.xxs },
  texts: { flex: 1, gap: 2 },
  keyButton: { minHeight: size.touchTarget, justifyContent: 'center' },
  badge: { height: 36 },
}));
