import type { SharingService } from '@liftgate/mobile/src/services/sharing-service';

const fileUrls: string[] = [];

export const browserSharingService: SharingService = {
  shareText: async (message) => window.alert(`On a phone, this opens the share sheet:\n${message}`),

  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    fileUrls.push(link.href);
  },

  deleteSharedFiles: () => fileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  copyText: (text) => navigator.clipboard.writeText(text),
};
