import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../ShareSheet';

export const phoneShareSheet: ShareSheet = {
  // expo-sharing shares files only.
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: ({ uri }) => shareAsync(uri),
};
