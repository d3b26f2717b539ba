import { createContext, Fragment, type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '@/useRequiredContext';

import { type ConfirmOptions, ConfirmSheet } from './ConfirmSheet';
import { type MenuOptions, MenuSheet } from './MenuSheet';
import { type TextPromptOptions, TextPromptSheet } from './TextPromptSheet';

/** Sheets that an event handler opens and awaits. One is open at a time. */
export interface Dialogs {
  showMenu: (options: MenuOptions) => Promise<void>;
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to the trimmed text, or to `null` if the user cancels. */
  promptText: (options: TextPromptOptions) => Promise<string | null>;
  /** Mounts the element that `renderDialog` returns, until it calls `onResult`. */
  showDialog: <Result>(
    renderDialog: (onResult: (result: Result) => void) => ReactNode,
  ) => Promise<Result>;
}

const DialogsContext = createContext<Dialogs | null>(null);

function createDialogs(setElement: (element: ReactNode) => void): Dialogs {
  let dialogCount = 0;
  const showDialog: Dialogs['showDialog'] = (renderDialog) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      const element = renderDialog((result) => {
        setElement(null);
        resolve(result);
      });
      // A new key keeps a dialog from inheriting the state of the one before it.
      setElement(<Fragment key={++dialogCount}>{element}</Fragment>);
    });

  return {
    showDialog,
    showMenu: (options) =>
      showDialog((onResult) => <MenuSheet {...options} onClose={() => onResult()} />),
    confirmAction: (options) =>
      showDialog((onResult) => <ConfirmSheet {...options} onResult={onResult} />),
    promptText: (options) =>
      showDialog((onResult) => <TextPromptSheet {...options} onResult={onResult} />),
  };
}

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [element, setElement] = useState<ReactNode>(null);
  const [dialogs] = useState(() => createDialogs(setElement));
  return (
    <DialogsContext value={dialogs}>
      {children}
      {element}
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'SheetHost');
}
