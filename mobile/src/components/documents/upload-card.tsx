import { getChunkCount } from '@liftgate/domain/identity-document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { DocumentUpload } from '../../hooks/documents/use-document-upload';
import { createThemedStyles } from '../../hooks/use-theme';
import { getErrorMessage, getErrorReason } from '../../utils/error-message';
import { formatFileSize } from '../../utils/format-file-size';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { FieldError } from '../shared/field-error';
import { IconButton } from '../shared/icon-button';
import { ListRow } from '../shared/list-row';

interface UploadCardProps {
  upload: DocumentUpload;
  onRetry: () => void;
  onCancel: () => void;
}

/** An upload that is under way or has failed. */
export function UploadCard({ upload, onRetry, onCancel }: UploadCardProps) {
  const { t } = useTranslation(['communities', 'common']);
  const styles = useStyles();
  const { file, sentChunkCount, status, error } = upload;
  // The last step is the server's check of the whole file.
  const percent = Math.round((100 * sentChunkCount) / (getChunkCount(file.sizeBytes) + 1));
  const hasFailed = status === 'failed';
  const canRetry = [null, 'internal', 'rateLimited'].includes(getErrorReason(error));

  return (
    <Card style={styles.card}>
      <ListRow
        icon={hasFailed ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        tone={hasFailed ? 'warning' : 'primary'}
        title={file.fileName}
        subtitle={
          hasFailed
            ? t('document.notUploaded')
            : t('document.progress', { percent, size: formatFileSize(file.sizeBytes) })
        }
        trailing={<IconButton icon="close" label={t('document.remove')} onPress={onCancel} />}
      />
      {hasFailed ? (
        <FieldError message={getErrorMessage(error)} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('document.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      {hasFailed && canRetry && (
        <Button
          label={t('common:actions.retry')}
          variant="tonal"
          size="small"
          requiresNetwork
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  track: { borderRadius: radii.full, backgroundColor: colors.disabled },
  bar: { height: 6, minWidth: 6, borderRadius: radii.full, backgroundColor: colors.primary },
}));
