import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '../../constants/theme';
import type { useDocumentUpload } from '../../hooks/documents/use-document-upload';
import { createThemedStyles } from '../../hooks/use-theme';
import { Button } from '../shared/button';
import { Card, Divider } from '../shared/card';
import { FieldError } from '../shared/field-error';
import { Stack } from '../shared/stack';
import { DocumentRow } from './document-row';
import { DocumentSources } from './document-sources';
import { UploadCard } from './upload-card';

interface DocumentFieldProps {
  /** The uploaded document, if there is one. */
  document: IdentityDocumentSummary | null;
  uploader: ReturnType<typeof useDocumentUpload>;
  error: string | undefined;
  onRemove: () => void;
}

/** Picks a document, shows its upload, then previews it. */
export function DocumentField({ document, uploader, error, onRemove }: DocumentFieldProps) {
  const { t } = useTranslation('communities');
  const styles = useStyles();
  const { upload, startUpload, retryUpload, cancelUpload } = uploader;

  if (document) {
    return (
      <Card style={styles.card}>
        {upload && document.contentType !== 'application/pdf' && (
          <Image
            source={{ uri: `data:${document.contentType};base64,${upload.file.base64}` }}
            accessibilityLabel={t('document.preview')}
            cachePolicy="none"
            contentFit="contain"
            style={styles.preview}
          />
        )}
        <DocumentRow document={document} ownerName={t('document.yours')} />
        <Divider />
        <Button label={t('document.replace')} variant="text" size="small" onPress={onRemove} />
      </Card>
    );
  }
  return (
    <Stack gap="sm">
      {upload && <UploadCard upload={upload} onRetry={retryUpload} onCancel={cancelUpload} />}
      {upload?.status !== 'uploading' && <DocumentSources onPick={startUpload} />}
      {!upload && <FieldError message={error} />}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  preview: {
    aspectRatio: 1.6,
    marginTop: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
