import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../ports';
import { createExportFile } from './exportFiles';

export const sharing: Sharing = {
  writeTextFile: ({ text, ...file }) => createExportFile(file, (path) => writeFile(path, text, 'utf8')),
  async shareFile({ uri, fileName, mimeType }) {
    // `subject` is the subject of an email.
    const { success } = await Share.open({
      url: uri,
      type: mimeType,
      subject: fileName,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },
};
