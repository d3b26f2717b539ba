import { createClickTrack, getBeatsPerBar, type Meter } from '@standlight/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Song } from '@/db/schema';
import { useSettings } from '@/features/settings/SettingsProvider';
import type { LoopPlayer } from '@/services/audioTypes';
import { useServices } from '@/services/ServicesContext';

import { usePlayStore } from '../playStore';

export interface Metronome {
  /** `null` for a song without a tempo. */
  meter: Meter | null;
  isRunning: boolean;
  isFlashing: boolean;
  /** The time since a first beat, advanced on the UI thread. Negative while there is no beat. */
  elapsedMs: SharedValue<number>;
}

const STOPPED = -1;
const AUDIO_SYNC_INTERVAL_MS = 250;
const CLOCK_DURATION_MS = 24 * 3_600_000;

/** Keeps the beat of `song` while the metronome is on. It flashes if the click cannot be played. */
export function useMetronome({ tempo, timeSig }: Song): Metronome {
  const { loopPlayer, reporting } = useServices();
  const isOn = usePlayStore((state) => state.isMetronomeOn);
  const isFocused = useIsFocused();
  const [hasAudioFailed, setHasAudioFailed] = useState(false);
  const isSilent = useSettings().metronomeMode === 'flash';
  const elapsedMs = useSharedValue(STOPPED);
  const meter = useMemo(
    () => (tempo ? { tempo, beatsPerBar: getBeatsPerBar(timeSig) } : null),
    [tempo, timeSig],
  );
  const isRunning = isOn && isFocused && meter !== null;

  useEffect(() => {
    if (!isRunning) return;
    const controller = new AbortController();
    if (isSilent) startClock(elapsedMs, 0);
    else {
      playClicks(loopPlayer, meter, elapsedMs, controller.signal).catch((error: unknown) => {
        reporting.reportError(error, 'Metronome click');
        if (controller.signal.aborted) return;
        setHasAudioFailed(true);
        startClock(elapsedMs, 0);
      });
    }
    return () => {
      controller.abort();
      elapsedMs.set(STOPPED);
      setHasAudioFailed(false);
    };
  }, [isRunning, isSilent, meter, elapsedMs, loopPlayer, reporting]);

  return { meter, isRunning, isFlashing: isRunning && (isSilent || hasAudioFailed), elapsedMs };
}

/** A linear animation is a clock: each frame derives its value from the monotonic frame time. */
function startClock(elapsedMs: SharedValue<number>, startMs: number): void {
  elapsedMs.set(startMs);
  elapsedMs.set(
    withTiming(startMs + CLOCK_DURATION_MS, {
      duration: CLOCK_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    }),
  );
}

/** Loops the click track, and keeps `elapsedMs` at its playback position, until `signal` aborts. */
async function playClicks(
  loopPlayer: LoopPlayer,
  meter: Meter,
  elapsedMs: SharedValue<number>,
  signal: AbortSignal,
): Promise<void> {
  const loop = await loopPlayer.startLoop(createClickTrack(meter));
  if (signal.aborted) return loop.stopLoop();

  let previousPositionMs = 0;
  const timer = setInterval(() => {
    const positionMs = loop.getPositionMs();
    // A call or unplugged headphones pause the player. The clock then runs on without it.
    if (positionMs !== previousPositionMs) startClock(elapsedMs, positionMs);
    previousPositionMs = positionMs;
  }, AUDIO_SYNC_INTERVAL_MS);
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    loop.stopLoop();
  });
}
