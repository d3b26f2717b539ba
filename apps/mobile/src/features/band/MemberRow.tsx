import { getInitials } from '@standlight/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useDialogs } from '@/components/sheets/DialogProvider';
import { Text } from '@/components/Text';
import type { Band, BandMember } from '@/db/schema';
import { useAccount } from '@/features/auth/AccountContext';
import { createStyles, radius, spacing } from '@/theme';

import { useMemberMenu } from './useMemberMenu';

const LABEL_BY_ROLE = { leader: 'Leader', member: 'Member' };
const AVATAR_SIZE = 32;

export function MemberRow({ band, member }: { band: Band; member: BandMember }): ReactNode {
  const styles = useStyles();
  const { showMenu } = useDialogs();
  const items = useMemberMenu(band, member);
  const isSelf = member.userId === useAccount().id;
  const name = isSelf ? `${member.displayName} (you)` : member.displayName;
  const roleLabel = LABEL_BY_ROLE[member.role];
  const label = `${name}, ${roleLabel}`;

  const content = (
    <>
      <View style={styles.avatar}>
        <Text variant="label" allowFontScaling={false}>
          {getInitials(member.displayName)}
        </Text>
      </View>
      <Text numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="metadata" color="textSecondary">
        {roleLabel}
      </Text>
    </>
  );
  if (isSelf || band.role !== 'leader') {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => showMenu({ title: name, items })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flex: 1 },
}));
