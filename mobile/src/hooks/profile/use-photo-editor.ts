import { PHOTO_SIZE_PX } from '@liftgate/domain/profile';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/shared/action-sheet';
import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useServices } from '../../contexts/services-context';
import { CameraPermissionError, type PhotoOptions } from '../../services/files/file-picker-service';
import { useOpenSettings } from '../use-open-settings';

export function usePhotoEditor(hasPhoto: boolean) {
  const { t } = useTranslation('profile');
  const { filePicker } = useServices();
  const openSettings = useOpenSettings();
  const { showActionSheet, showConfirmation, showError, showToast } = useOverlays();
  const update = useMutation(
    useApi().accounts.updatePhoto.mutationOptions({
      onSuccess: (_result, { jpegBase64 }) =>
        showToast(t(jpegBase64 === null ? 'photo.removed' : 'photo.saved')),
      onError: showError,
    }),
  );

  async function promptForSettings() {
    const shouldOpen = await showConfirmation({
      title: t('photo.cameraDeniedTitle'),
      message: t('photo.cameraDeniedMessage'),
      confirmLabel: t('photo.openSettings'),
    });
    if (shouldOpen) openSettings();
  }

  async function pickPhoto(source: PhotoOptions['source']) {
    try {
      const options = { source, maxDimensionPx: PHOTO_SIZE_PX, isSquare: true };
      const photo = await filePicker.pickPhoto(options);
      if (photo) update.mutate({ jpegBase64: photo.base64 });
    } catch (error) {
      if (error instanceof CameraPermissionError) await promptForSettings();
      else showError(error);
    }
  }

  function openPhotoMenu() {
    const actions: SheetAction[] = [
      { label: t('photo.camera'), icon: 'camera-outline', onPress: () => void pickPhoto('camera') },
      {
        label: t('photo.library'),
        icon: 'images-outline',
        onPress: () => void pickPhoto('library'),
      },
    ];
    if (hasPhoto) {
      actions.push({
        label: t('photo.remove'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => update.mutate({ jpegBase64: null }),
      });
    }
    showActionSheet({ title: t('photo.title'), actions });
  }

  return { openPhotoMenu, isSaving: update.isPending };
}
