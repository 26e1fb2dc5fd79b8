import Share from 'react-native-share';
import type {ShareSheet} from '../services/output';
import {createOutgoingFile} from './outgoingFile';

export const shareSheet: ShareSheet = {
  async shareFile({path, fileName, mimeType}) {
    const url = await createOutgoingFile(path, fileName);
    await Share.open({url, type: mimeType, failOnCancel: false});
  },
};
