import { MAX_DOCUMENT_SIZE_MB } from '@liftgate/domain/identity-document';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useDocumentPicker } from '../../hooks/documents/use-document-picker';
import { useFontScale } from '../../hooks/use-font-scale';
import { useOpenSettings } from '../../hooks/use-open-settings';
import {
  CameraPermissionError,
  FileTooLargeError,
  type PickedFile,
} from '../../services/files/file-picker-service';
import { PressableCard } from '../shared/card';
import { FieldError } from '../shared/field-error';
import { IconTile } from '../shared/icon';
import { Notice } from '../shared/notice';
import { Row } from '../shared/stack';
import { Text } from '../shared/text';

const MIN_CARD_WIDTH = 80;
const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'pdf', icon: 'document-text-outline' },
] as const;

function PickerError({ error }: { error: Error }) {
  const { t } = useTranslation(['communities', 'errors']);
  const openSettings = useOpenSettings();
  if (error instanceof CameraPermissionError) {
    return (
      <Notice
        tone="warning"
        message={t('document.cameraDenied')}
        action={{ label: t('document.openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <FieldError
      message={
        error instanceof FileTooLargeError
          ? t('errors:documentTooLarge', { maxSizeMb: MAX_DOCUMENT_SIZE_MB })
          : t('document.unreadable')
      }
    />
  );
}

export function DocumentSources({ onPick }: { onPick: (file: PickedFile) => void }) {
  const { t } = useTranslation('communities');
  const picker = useDocumentPicker(onPick);
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  return (
    <>
      <Row gap="sm" align="stretch" wrap>
        {SOURCES.map(({ source, icon }) => (
          <PressableCard
            key={source}
            label={t(`document.sources.${source}`)}
            onPress={() => !picker.isPending && picker.mutate(source)}
            style={{
              flexGrow: 1,
              flexBasis,
              alignItems: 'center',
              paddingHorizontal: spacing.sm,
            }}
          >
            <IconTile name={icon} />
            <Text variant="label" align="center">
              {t(`document.sources.${source}`)}
            </Text>
          </PressableCard>
        ))}
      </Row>
      {picker.error && <PickerError error={picker.error} />}
    </>
  );
}
