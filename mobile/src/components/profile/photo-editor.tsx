import { useTranslation } from 'react-i18next';

import { useMembership } from '../../contexts/session-context';
import { usePhotoEditor } from '../../hooks/profile/use-photo-editor';
import { useMember } from '../../hooks/use-member';
import { Avatar } from '../shared/avatar';
import { Button } from '../shared/button';
import { Stack } from '../shared/stack';

export function PhotoEditor() {
  const { t } = useTranslation('profile');
  const { userId, name } = useMembership();
  const photoUrl = useMember(userId)?.photoUrl ?? null;
  const { openPhotoMenu, isSaving } = usePhotoEditor(photoUrl !== null);

  return (
    <Stack align="center">
      <Avatar name={name} photoUrl={photoUrl} size="huge" />
      <Button
        label={t(photoUrl === null ? 'photo.add' : 'photo.change')}
        icon="camera-outline"
        variant="tonal"
        size="small"
        onPress={openPhotoMenu}
        isLoading={isSaving}
        requiresNetwork
      />
    </Stack>
  );
}
