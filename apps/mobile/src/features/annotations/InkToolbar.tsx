import { INK_COLORS, STAMP_TYPES } from '@standlight/core';
import { capitalize } from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Inbox from 'lucide-react-native/icons/inbox';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { createStyles, PRESSED_OPACITY, radius, size, spacing, useColors } from '@/theme';

import { COLOR_NAME_BY_INK, STAMP_LABELS } from './inkStyles';
import { useInkToolStore } from './inkToolStore';

interface InkToolbarProps {
  orphanCount: number;
  onOpenTray: () => void;
}

interface RoundOptionProps {
  label: string;
  isSelected: boolean;
  selectedStyle: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

const TOOLS = [
  { name: 'pen', icon: PencilLine },
  { name: 'highlighter', icon: Highlighter },
  { name: 'eraser', icon: Eraser },
] as const;

/** Pressing the selected tool or stamp deselects it. */
export function InkToolbar(props: InkToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <StampRow {...props} />
      <ToolRow />
    </View>
  );
}

function StampRow({ orphanCount, onOpenTray }: InkToolbarProps): ReactNode {
  const styles = useStyles();
  const selectedType = useInkToolStore((state) =>
    state.tool === 'stamp' ? state.stampType : null,
  );
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.stamps}
      >
        {STAMP_TYPES.map((stampType) => (
          <Chip
            key={stampType}
            label={STAMP_LABELS[stampType]}
            isSelected={stampType === selectedType}
            onPress={() =>
              useInkToolStore.setState({
                stampType,
                tool: stampType === selectedType ? null : 'stamp',
              })
            }
          />
        ))}
      </ScrollView>
      {orphanCount > 0 && (
        <Chip
          icon={Inbox}
          label={String(orphanCount)}
          accessibilityLabel={`Orphaned marks, ${orphanCount}`}
          onPress={onOpenTray}
        />
      )}
    </View>
  );
}

function ToolRow(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const selection = useInkToolStore();
  return (
    <View style={[styles.row, styles.toolRow]}>
      <View role="radiogroup" aria-label="Tool" style={styles.group}>
        {TOOLS.map(({ name, icon }) => (
          <RoundOption
            key={name}
            label={capitalize(name)}
            isSelected={name === selection.tool}
            selectedStyle={styles.selectedTool}
            onPress={() =>
              useInkToolStore.setState({ tool: name === selection.tool ? null : name })
            }
          >
            <Icon icon={icon} color={name === selection.tool ? 'accent' : 'textPrimary'} />
          </RoundOption>
        ))}
      </View>
      <View role="radiogroup" aria-label="Color" style={styles.group}>
        {INK_COLORS.map((color) => (
          <RoundOption
            key={color}
            label={capitalize(color)}
            isSelected={color === selection.color}
            selectedStyle={styles.selectedColor}
            onPress={() => useInkToolStore.setState({ color })}
          >
            <View style={[styles.swatch, { backgroundColor: colors[COLOR_NAME_BY_INK[color]] }]} />
          </RoundOption>
        ))}
      </View>
    </View>
  );
}

function RoundOption({
  label,
  isSelected,
  selectedStyle,
  onPress,
  children,
}: RoundOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.option, pressed && styles.pressed]}
    >
      <View style={[styles.option, isSelected && selectedStyle]}>{children}</View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  // The rows share one line where the width allows.
  toolbar: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  row: {
    flexGrow: 1,
    flexBasis: 288,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  stamps: { gap: spacing.xs, paddingRight: spacing.xs },
  // On the smallest phone, seven touch targets need most of the margin.
  toolRow: { flexBasis: 7 * size.touchTarget, marginHorizontal: -10 },
  group: { flexDirection: 'row' },
  option: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { opacity: PRESSED_OPACITY },
  selectedTool: { backgroundColor: colors.accentSoft },
  selectedColor: { width: 34, height: 34, borderWidth: 2, borderColor: colors.textPrimary },
  swatch: { width: 24, height: 24, borderRadius: radius.pill },
}));
