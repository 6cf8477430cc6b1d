import { openBrowserAsync } from 'expo-web-browser';

import type { DocumentViewerService } from './document-viewer-service';

export const nativeDocumentViewerService: DocumentViewerService = {
  async openPdf(url) {
    await openBrowserAsync(url, { dismissButtonStyle: 'close', showInRecents: false });
  },
};
