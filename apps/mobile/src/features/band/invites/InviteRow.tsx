import { formatInviteCode } from '@standlight/core';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLinkActions } from '@/features/share/useLinkActions';
import { useServices } from '@/services/ServicesContext';
import { fontFamily, spacing } from '@/theme';

import { InviteSheet } from './InviteSheet';

export function InviteRow({ bandName, code }: { bandName: string; code: string }): ReactNode {
  const url = `${useServices().apiUrl}/join/${code}`;
  const { sendLink, copyLink } = useLinkActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <Icon icon={UserPlus} size={20} />
      <View style={styles.texts}>
        <Text>Invite</Text>
        <Text selectable color="textSecondary" style={styles.code}>
          {formatInviteCode(code)}
        </Text>
      </View>
      <IconButton icon={QrCode} label="Show QR code" onPress={() => setIsSheetOpen(true)} />
      <IconButton
        icon={Share}
        label="Send invite link"
        onPress={() => sendLink({ url, title: `Join ${bandName} on Standlight` })}
      />
      {isSheetOpen && (
        <InviteSheet
          code={code}
          url={url}
          onCopy={() => copyLink(url)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  code: { fontFamily: fontFamily.mono },
});
