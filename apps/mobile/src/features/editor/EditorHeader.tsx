import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigateBack';
import { Text } from '@/components/Text';
import { size, spacing } from '@/theme';

interface EditorHeaderProps {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorHeader({ title, isSaving, onSave }: EditorHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Button variant="plain" label="Cancel" onPress={navigateBack} style={styles.button} />
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <Button
        variant="primary"
        label="Save"
        isDisabled={isSaving}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: size.maxFormWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  button: { minHeight: size.touchTarget },
  title: { flex: 1, textAlign: 'center' },
});
