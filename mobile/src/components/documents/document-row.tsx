import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDocumentViewer } from '../../hooks/documents/use-document-viewer';
import { useIsOnline } from '../../hooks/use-is-online';
import { useTheme } from '../../hooks/use-theme';
import { formatFileSize } from '../../utils/format-file-size';
import { joinDetails } from '../../utils/format-text';
import { ListRow } from '../shared/list-row';
import { Text } from '../shared/text';

interface DocumentRowProps {
  document: IdentityDocumentSummary;
  /** Whose document it is, for the viewer's header. */
  ownerName: string;
  /** Replaces the type and size. */
  subtitle?: string;
}

export function DocumentRow({ document, ownerName, subtitle }: DocumentRowProps) {
  const { t } = useTranslation('communities');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { openDocument, isOpening } = useDocumentViewer(document, ownerName);
  const isPdf = document.contentType === 'application/pdf';
  const type = t(isPdf ? 'document.pdf' : 'document.photo');

  return (
    <ListRow
      icon={isPdf ? 'document-text-outline' : 'image-outline'}
      title={document.fileName}
      subtitle={subtitle ?? joinDetails(type, formatFileSize(document.sizeBytes))}
      accessibilityLabel={t('document.viewLabel', { fileName: document.fileName })}
      isDisabled={isOpening || !isOnline}
      onPress={openDocument}
      trailing={
        isOpening ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Text variant="bodyStrong" color="primary">
            {t('document.view')}
          </Text>
        )
      }
    />
  );
}
