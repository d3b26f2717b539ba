import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { ChartTextArea } from '@/features/editor/textArea/ChartTextArea';
import { radius, spacing } from '@/theme';

interface SourcePaneProps {
  text: string;
  error?: string;
  /** Whether the pane reaches the bottom of the screen. */
  isFullHeight: boolean;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onClear: () => void;
}

export function SourcePane({
  text,
  error,
  isFullHeight,
  onChangeText,
  onPaste,
  onClear,
}: SourcePaneProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View style={[styles.pane, isFullHeight ? { flex: 1, paddingBottom } : styles.stacked]}>
      <View style={styles.buttons}>
        <Button
          icon={ClipboardPaste}
          label="Paste"
          accessibilityLabel="Paste from clipboard"
          onPress={onPaste}
          style={styles.pasteButton}
        />
        {text !== '' && <Button label="Clear" onPress={onClear} />}
        {isKeyboardVisible && <Button label="Preview" onPress={Keyboard.dismiss} />}
      </View>
      <InlineError message={error} />
      <KeyboardAwareScrollView
        bottomOffset={spacing.xl}
        keyboardShouldPersistTaps="handled"
        style={styles.textFrame}
        contentContainerStyle={styles.textContent}
      >
        <ChartTextArea
          label="Pasted text"
          placeholder="Paste chords and lyrics here"
          text={text}
          format="chordsOverLyrics"
          onChangeText={onChangeText}
        />
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: spacing.xs, paddingHorizontal: spacing.md },
  stacked: { height: '36%', minHeight: 190 },
  buttons: { flexDirection: 'row', gap: spacing.xs },
  pasteButton: { flex: 1 },
  textFrame: { borderRadius: radius.md },
  textContent: { flexGrow: 1 },
});
