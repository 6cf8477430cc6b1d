import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { AppServices } from '../../services/app-services';

async function createViewUrl({ api, apiUrl }: AppServices, documentId: string): Promise<string> {
  const { path } = await api.identityDocuments.createViewPath.mutate({ documentId });
  return `${apiUrl}${path}`;
}

/** The URL expires, so it is requested once for each mount and never cached. */
export function useDocumentUrl(documentId: string) {
  const services = useServices();
  return useQuery({
    queryKey: ['documentUrl', documentId],
    queryFn: () => createViewUrl(services, documentId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Images open inside the app, where they leave no copy. PDFs need the phone's own viewer. */
export function useDocumentViewer({ id, contentType }: IdentityDocumentSummary, title: string) {
  const services = useServices();
  const navigation = useAppNavigation();
  const { showError } = useOverlays();
  const openPdf = useMutation({
    mutationFn: async () => services.documentViewer.openPdf(await createViewUrl(services, id)),
    onError: showError,
  });

  return {
    isOpening: openPdf.isPending,
    openDocument() {
      if (contentType === 'application/pdf') openPdf.mutate();
      else navigation.navigate('DocumentImage', { documentId: id, title });
    },
  };
}
