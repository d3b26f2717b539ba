import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { Band } from '@/db/schema';
import { playSetlist } from '@/features/setlists/setlistRoutes';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import type { SessionUpdate } from '../followClient';
import { useFollowClient } from '../FollowContext';
import { joinSession, playSong } from '../followRoutes';
import { type PlayChoice, StartSessionSheet } from './StartSessionSheet';

interface LeaderActionsProps {
  band: Band;
  isOpen: boolean;
  /** False while another of the leader's devices leads the open session. */
  isLeading: boolean;
}

export function LeaderActions({ band, isOpen, isLeading }: LeaderActionsProps): ReactNode {
  const client = useFollowClient();
  const { createId } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const openChooser = (): void => setIsChoosing(true);
  const findUpdate = (): SessionUpdate | null =>
    client.store.getState().sessionByBandId[band.id]?.update ?? null;

  function startPlaying(choice: PlayChoice): void {
    setIsChoosing(false);
    if (!isLeading) client.startSession({ bandId: band.id, sessionId: createId() });
    if ('songId' in choice) playSong(choice.songId);
    else playSetlist(choice.setlistId);
  }

  function continuePlaying(): void {
    const update = findUpdate();
    if (update?.setlistId && update.entryId) playSetlist(update.setlistId, update.entryId);
    else openChooser();
  }

  function endSession(): void {
    client.endSession(isLeading ? client.store.getState().ledSession : findUpdate());
  }

  return (
    <>
      {isLeading || isOpen ? (
        <View style={styles.row}>
          <Button
            label={isLeading ? 'Continue' : 'Join'}
            variant="primary"
            onPress={isLeading ? continuePlaying : () => joinSession(band.id)}
            style={styles.button}
          />
          {!isLeading && (
            <Button label="Lead from here" onPress={openChooser} style={styles.button} />
          )}
          <Button label="End session" onPress={endSession} style={styles.button} />
        </View>
      ) : (
        <Button label="Start session" variant="primary" onPress={openChooser} />
      )}
      {isChoosing && (
        <StartSessionSheet
          band={band}
          onChoose={startPlaying}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
});
