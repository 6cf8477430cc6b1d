import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { DialogSheet } from './dialog-sheet';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet with custom content. It covers toasts and dialogs, so it must show its own errors. */
export function ModalSheet({ isVisible, ...sheetProps }: ModalSheetProps) {
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={sheetProps.onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={{ flex: 1 }}>
          <DialogSheet {...sheetProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
