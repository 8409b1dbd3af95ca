import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FilePicker, PickedFile } from '../ports';

const COPY_NAME = 'import.csv';

/** The decoder puts this in place of each byte sequence that is not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Offers every type, because Android apps give a CSV file several MIME types, or none. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of a copy of `uri`, which on Android is a content URI and may be in the cloud. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri);
}

async function readCopy(path: string, fileName: string, maxBytes: number): Promise<PickedFile> {
  // Some providers report no size, so the copy is measured too.
  if ((await stat(path)).size > maxBytes) {
    return { status: 'tooLarge' };
  }
  const text = await readFile(path, 'utf8');
  return text.includes(REPLACEMENT_CHARACTER) ? { status: 'notUtf8' } : { status: 'picked', fileName, text };
}

export const filePicker: FilePicker = {
  async pickTextFile({ maxBytes }) {
    const document = await pickDocument();
    if (!document) {
      return { status: 'cancelled' };
    }
    if (document.size !== null && document.size > maxBytes) {
      return { status: 'tooLarge' };
    }
    const path = await copyToCache(document.uri);
    try {
      return await readCopy(path, document.name ?? COPY_NAME, maxBytes);
    } finally {
      await unlink(path);
    }
  },
};
