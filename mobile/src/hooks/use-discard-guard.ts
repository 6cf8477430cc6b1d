import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../components/shared/overlay-provider';

/** Prompts before the screen closes with unsaved input. Call `allowLeaving` after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discardChanges.confirm'),
        cancelLabel: t('discardChanges.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
