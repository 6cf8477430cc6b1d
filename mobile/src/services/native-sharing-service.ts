import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from './sharing-service';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const nativeSharingService: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  // On Android the receiving app reads the file after the sheet closes, so it stays on disk.
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
