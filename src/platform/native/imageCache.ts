import RNFS from 'react-native-fs';
import { generateId } from '../../utils/ids';
import type { ImageCache } from '../imageCache';
import { downloadFile } from './downloadFile';

// Not the caches directory, which the system may empty during an offline exam.
const IMAGE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/images`;

async function downloadImage(url: string, headers: Record<string, string>, path: string) {
  await RNFS.mkdir(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // An interrupted download must not leave a partial file at `path`.
  const temporaryPath = `${RNFS.CachesDirectoryPath}/${generateId()}`;
  const result = await downloadFile({ fromUrl: url, toFile: temporaryPath, headers });
  if (result?.statusCode !== 200) {
    throw new Error(`Image download failed: url=${url}, statusCode=${result?.statusCode}`);
  }
  await RNFS.moveFile(temporaryPath, path);
}

export const imageCache: ImageCache = {
  async getLocalUri(url, headers) {
    const path = `${IMAGE_DIRECTORY}/${url.replace(/\W/g, '_').slice(-150)}.webp`;
    if (!(await RNFS.exists(path))) {
      await downloadImage(url, headers, path);
    }
    return `file://${path}`;
  },

  async deleteAll() {
    if (await RNFS.exists(IMAGE_DIRECTORY)) {
      await RNFS.unlink(IMAGE_DIRECTORY);
    }
  },
};
