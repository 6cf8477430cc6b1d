import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { createRequiredContext } from '../../contexts/required-context';
import { getErrorMessage } from '../../utils/error-message';
import { ActionSheet, type ActionSheetOptions } from './action-sheet';
import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog';
import { Toast, type ToastContent } from './toast';

interface Overlays {
  showToast: (message: string) => void;
  /** For a failure that has its own message. `showError` derives the message from an error. */
  showErrorMessage: (message: string) => void;
  showError: (error: unknown) => void;
  /** Resolves to `false` when the dialog is cancelled or dismissed. */
  showConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  showActionSheet: (options: ActionSheetOptions) => void;
  /** Removes the open dialog. A pending `showConfirmation` then never resolves. */
  closeDialog: () => void;
}

const [OverlayContext, useOverlays] = createRequiredContext<Overlays>('OverlayContext');
export { useOverlays };

/**
 * Dialogs are views above the app and not native modals, because iOS cannot present a picker or
 * a second dialog while a modal is being dismissed.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [dialog, setDialog] = useState<ReactNode>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const overlays = useMemo<Overlays>(() => {
    function showDialog(element: ReactNode) {
      Keyboard.dismiss();
      setDialog(element);
    }

    return {
      showToast: (message) => setToast({ message, isError: false }),
      showErrorMessage: (message) => setToast({ message, isError: true }),
      showError: (error) => setToast({ message: getErrorMessage(error), isError: true }),
      showActionSheet: (options) =>
        showDialog(<ActionSheet {...options} onDismiss={() => setDialog(null)} />),
      closeDialog: () => setDialog(null),
      showConfirmation: (options) =>
        new Promise((resolve) => {
          function handleAnswer(isConfirmed: boolean) {
            setDialog(null);
            resolve(isConfirmed);
          }
          showDialog(<ConfirmDialog {...options} onAnswer={handleAnswer} />);
        }),
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      <View aria-hidden={dialog !== null} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {dialog}
      {toast && <Toast content={toast} onExpire={hideToast} />}
    </OverlayContext>
  );
}
