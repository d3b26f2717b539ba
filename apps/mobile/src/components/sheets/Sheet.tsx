import { useId, useLayoutEffect } from 'react';

import { useRequiredContext } from '@/useRequiredContext';

import { hideToast, useToastStore } from '../toast/toastStore';
import { type SheetProps, SheetStoreContext } from './sheetStore';

/**
 * A bottom sheet that is open while it is mounted. Its content renders in the nearest SheetHost,
 * so it can use the contexts above that host, but not those of the screen.
 */
export function Sheet(props: SheetProps): null {
  const store = useRequiredContext(SheetStoreContext, 'SheetHost');
  const id = useId();
  useLayoutEffect(() => store.getState().showSheet(id, props), [store, id, props]);
  useLayoutEffect(() => () => store.getState().closeSheet(id), [store, id]);
  // An earlier toast would cover the sheet's controls, with its Undo under the user's finger.
  useLayoutEffect(() => {
    if (!useToastStore.getState().toast?.isError) hideToast();
  }, []);
  return null;
}
