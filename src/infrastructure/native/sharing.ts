import Clipboard from '@react-native-clipboard/clipboard';
import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import type { Sharing } from '../../domain/platform/files';

export function createNativeSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    async shareFile({ name, mimeType, content }) {
      const base64Content = fromByteArray(new Uint8Array(content));
      // The singular `url` and `filename` would repeat the extension on Android.
      await Share.open({
        urls: [`data:${mimeType};base64,${base64Content}`],
        filenames: [name],
        type: mimeType,
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
    copyText: async text => Clipboard.setString(text),
  };
}
