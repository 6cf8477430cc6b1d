import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../components/shared/overlay-provider';

/** Prompts before the screen closes with unsaved input. Call `allowLeaving` after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeDialog, confirm } = useOverlays();
  const isLeavingAllowed = useRef(false);
  const isPromptOpen = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    isPromptOpen.current = true;
    const isConfirmed = await confirm({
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

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
