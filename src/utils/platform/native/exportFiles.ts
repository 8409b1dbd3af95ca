import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import type { LocalFile } from '../ports';
import { ids } from './ids';

/**
 * Has `write` create a file in the cache directory, the only one that Android's share provider exposes.
 * Each export has its own subdirectory, because a mail app can read an earlier file of the same name later.
 */
export async function createExportFile(
  { fileName, mimeType }: Omit<LocalFile, 'uri'>,
  write: (path: string) => Promise<void>,
): Promise<LocalFile> {
  const directory = `${CachesDirectoryPath}/exports/${ids.createId()}`;
  const path = `${directory}/${fileName.replaceAll('/', '-')}`;
  await mkdir(directory);
  await write(path);
  return { uri: `file://${path.split('/').map(encodeURIComponent).join('/')}`, fileName, mimeType };
}
