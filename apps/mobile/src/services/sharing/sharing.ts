import { sanitizeFileName } from '@standlight/core';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { writeBytes } from '../files/chunkedFiles';
import type { Sharing } from './sharingTypes';

export const sharing: Sharing = {
  shareFile: async ({ fileName, bytes, mimeType }) => {
    // An Android app reads the file after shareAsync resolves, so it stays until the next export.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    const file = new File(directory, sanitizeFileName(fileName));
    file.create({ intermediates: true });
    await writeBytes(file, bytes);
    await shareAsync(file.uri, { mimeType });
  },
  shareLink: async ({ url, title }) => {
    await Share.open({ url, title, subject: title, failOnCancel: false });
    return 'presented';
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
