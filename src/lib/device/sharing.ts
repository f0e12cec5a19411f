import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const sharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file outlives this call, because on Android the receiving app reads it after the sheet has closed.
  async shareFile({ name, mimeType, content }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
