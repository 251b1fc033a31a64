import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { SystemActions } from '../src/types/ports.types';

export const deviceSystem: SystemActions = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(message) {
    await Share.share({ message });
  },
  openAppSettings: () => Linking.openSettings(),
};
