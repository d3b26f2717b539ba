import { formatInviteCode } from '@standlight/core';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { COLORS_BY_SCHEME, fontFamily, radius, spacing } from '@/theme';

interface InviteSheetProps {
  code: string;
  url: string;
  onCopy: () => void;
  onClose: () => void;
}

const MAX_QR_SIZE = 216;
const MAX_QR_HEIGHT_RATIO = 0.4;
/** Not every scanner reads light on dark, so the QR code ignores the theme. */
const QR_COLORS = COLORS_BY_SCHEME.light;

export function InviteSheet({ code, url, onCopy, onClose }: InviteSheetProps): ReactNode {
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().height * MAX_QR_HEIGHT_RATIO);
  return (
    <Sheet title="Invite to the band" onClose={onClose}>
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.frame}>
        <QRCode
          value={url}
          size={qrSize}
          color={QR_COLORS.textPrimary}
          backgroundColor={QR_COLORS.background}
        />
      </View>
      <Text selectable variant="subtitle" style={styles.code}>
        {formatInviteCode(code)}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        Scan it with a phone camera, or type the code on the Band tab.
      </Text>
      <Button icon={Link} label="Copy link" onPress={onCopy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: QR_COLORS.background,
  },
  code: { fontFamily: fontFamily.monoBold, letterSpacing: 1, textAlign: 'center' },
  message: { textAlign: 'center' },
});
