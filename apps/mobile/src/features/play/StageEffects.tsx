import { getTurnDirection } from '@standlight/core';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { navigateBack } from '@/components/navigateBack';
import { useHasOpenSheet } from '@/components/sheets/SheetHost';
import { suspendToasts } from '@/components/toast/toastStore';
import { useBackButton } from '@/components/useBackButton';

import { usePedal } from './pedal/usePedal';
import { toggleControls, turnPage, usePlayStore } from './playStore';

/** Android reads a swipe from the screen's edge as Back, so the first Back only shows the controls. */
function handleBack(): void {
  const { pageSource, areControlsVisible } = usePlayStore.getState();
  if (pageSource && !areControlsVisible) toggleControls();
  else navigateBack();
}

/** What Play Mode changes outside its own views. Mount it while the screen has the focus. */
export function StageEffects(): ReactNode {
  useScreenAwake();
  useEffect(() => suspendToasts(), []);
  // A search field on the previous screen would otherwise receive the pedal's keys.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(!useHasOpenSheet(), handleBack);
  usePedal((keyCode) => {
    const direction = getTurnDirection(keyCode);
    if (direction) turnPage(direction);
  });
  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
    </>
  );
}

/** A browser releases the wake lock of a hidden page, so each app state requests a new one. */
function useScreenAwake(): void {
  const [appState, setAppState] = useState('active');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  useKeepAwake(`play-${appState}`, { suppressDeactivateWarnings: true });
}
