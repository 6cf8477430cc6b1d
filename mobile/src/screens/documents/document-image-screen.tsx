import { useTranslation } from 'react-i18next';

import { DocumentImage, DocumentSpinner } from '../../components/documents/document-image';
import { PlainScreen } from '../../components/shared/plain-screen';
import { QueryState } from '../../components/shared/query-state';
import { Stack } from '../../components/shared/stack';
import { useDocumentUrl } from '../../hooks/documents/use-document-viewer';
import type { ScreenProps } from '../../navigation/types';

export function DocumentImageScreen({ route }: ScreenProps<'DocumentImage'>) {
  const { t } = useTranslation('communities');
  const query = useDocumentUrl(route.params.documentId);
  return (
    <PlainScreen title={route.params.title} subtitle={t('document.zoomHint')}>
      <Stack fill>
        <QueryState query={query} skeleton={<DocumentSpinner />}>
          {(url) => (
            <DocumentImage
              key={query.dataUpdatedAt}
              url={url}
              onRetry={() => void query.refetch()}
            />
          )}
        </QueryState>
      </Stack>
    </PlainScreen>
  );
}
