import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Band } from '@/db/schema';
import { createStyles, radius, spacing } from '@/theme';

import { isSessionOpen } from './followClient';
import { useFollowerIds, useFollowState, useIsConnected } from './FollowContext';
import { joinSession } from './followRoutes';
import { LeaderActions } from './leader/LeaderActions';

interface CardState {
  isConnected: boolean;
  isOpen: boolean;
  /** This device leads the session. */
  isLeading: boolean;
  followerIds: string[];
}

export function FollowMeCard({ band }: { band: Band }): ReactNode {
  const styles = useStyles();
  const isConnected = useIsConnected();
  const isLeading = useFollowState((state) => state.ledSession?.bandId === band.id);
  const isOpen = useFollowState((state) => isSessionOpen(state.sessionByBandId[band.id]));
  const followerIds = useFollowerIds(band.id);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Radio} color="accent" />
        <Text role="heading" variant="heading" style={styles.title}>
          Follow Me
        </Text>
        {isOpen && isConnected && (
          <Text variant="label" color="success">
            Live
          </Text>
        )}
      </View>
      <Text aria-live="polite" color="textSecondary">
        {describeSession(band, { isConnected, isOpen, isLeading, followerIds })}
      </Text>
      {band.role === 'leader' ? (
        <LeaderActions band={band} isOpen={isOpen} isLeading={isLeading} />
      ) : (
        isOpen && <Button label="Join" variant="primary" onPress={() => joinSession(band.id)} />
      )}
    </View>
  );
}

function describeSession(
  band: Band,
  { isConnected, isOpen, isLeading, followerIds }: CardState,
): string {
  const formatNames = (userIds: string[]): string =>
    band.members
      .filter((member) => userIds.includes(member.userId))
      .map((member) => member.displayName)
      .join(', ');

  if (!isConnected) return 'Disconnected. Follow Me continues when you are back online.';
  if (isLeading) {
    return followerIds.length > 0
      ? `Following you: ${formatNames(followerIds)}.`
      : 'Nobody has joined yet. Those who do will see each song that you open.';
  }
  if (band.role === 'leader') {
    return isOpen
      ? 'You are leading from another device.'
      : "Everyone's screen follows yours, each in their own key.";
  }
  const leaderName = formatNames([band.leaderId]);
  return isOpen
    ? `${leaderName} is leading. Your screen follows theirs, in your own key.`
    : `When ${leaderName} starts a session, you can join it here.`;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
