import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../components/shared/overlay-provider';

interface DiscardGuard {
  /** After a save: goes back with no prompt, and shows `message` in a toast. */
  closeForm: (message: string) => void;
  /** After a save that navigates elsewhere: disables the prompt. */
  allowLeaving: () => void;
}

/** Prompts before the screen closes with unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeDialog, showConfirmation, showToast } = useOverlays();
  const isLeavingAllowed = useRef(false);
  const isPromptOpen = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    isPromptOpen.current = true;
    const isConfirmed = await showConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
    isPromptOpen.current = false;
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  // A slow save can close the screen under the prompt, whose Discard would close another screen.
  useEffect(
    () => () => {
      if (isPromptOpen.current) closeDialog();
    },
    [closeDialog],
  );

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function closeForm(message: string) {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  return { closeForm, allowLeaving };
}
