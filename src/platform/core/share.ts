import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type {ShareSheet} from '@/shared/services/coreServices';

export const share: ShareSheet = {
  async open(content) {
    const payload =
      content.kind === 'text'
        ? {message: content.message}
        : {urls: content.uris, type: content.mimeType};
    const {success} = await Share.open({...payload, title: content.title, failOnCancel: false});
    return success ? 'shared' : 'dismissed';
  },
  copyText: text => Clipboard.setString(text),
};
