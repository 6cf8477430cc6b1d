import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/use-theme';
import { DocumentRow } from '../documents/document-row';
import { DetailLine } from '../shared/detail-line';

interface ReviewedDocumentProps {
  document: IdentityDocumentSummary;
  ownerName: string;
}

/** The ID or licence on a card that an admin decides on. */
export function ReviewedDocument({ document, ownerName }: ReviewedDocumentProps) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  return (
    <>
      <View style={styles.document}>
        <DocumentRow document={document} ownerName={ownerName} />
      </View>
      {Platform.OS === 'android' && document.contentType === 'application/pdf' && (
        <DetailLine icon="download-outline" text={t('applicants.downloadWarning')} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  document: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
}));
