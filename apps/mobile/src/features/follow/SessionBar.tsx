import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useBands } from '@/features/band/useBands';

import { FollowBanner } from './FollowBanner';
import { isSessionOpen } from './followClient';
import { useFollowClient, useFollowState, useIsConnected } from './FollowContext';
import { joinSession } from './followRoutes';

/** Shows a running session beside the tabs: Join for a member, End for the device that leads it. */
export function SessionBar({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const client = useFollowClient();
  const bands = useBands();
  const isConnected = useIsConnected();
  const ledSession = useFollowState((state) => state.ledSession);
  const band = useFollowState(({ sessionByBandId }) =>
    bands.find(({ id }) =>
      ledSession ? id === ledSession.bandId : isConnected && isSessionOpen(sessionByBandId[id]),
    ),
  );
  const isCardShown = usePathname() === '/band' && bands.length === 1;
  if (!band || isCardShown) return null;

  const action = ledSession
    ? { label: 'End', onPress: () => client.endSession(ledSession) }
    : { label: 'Join', onPress: () => joinSession(band.id) };
  const text = ledSession ? `Leading ${band.name}` : `${band.name} is playing`;
  return (
    <View style={style}>
      <FollowBanner isFlush text={text} dotColor="success" action={action} />
    </View>
  );
}
