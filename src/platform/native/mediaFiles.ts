import { keepLocalCopy } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { AppError } from '../../services/errors';
import { generateId } from '../../utils/ids';
import type { MediaFiles } from '../mediaFiles';
import { downloadFile } from './downloadFile';

const ROOT_DIRECTORY = `${RNFS.DocumentDirectoryPath}/media`;

function resolvePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

function createParentDirectory(path: string): Promise<void> {
  return RNFS.mkdir(getParentDirectory(resolvePath(path)), { NSURLIsExcludedFromBackupKey: true });
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) {
    await RNFS.unlink(absolutePath);
  }
}

export const mediaFiles: MediaFiles = {
  async importFile(path, file) {
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new AppError('import_failed', `keepLocalCopy failed: error=${copy.copyError}`);
    }
    await createParentDirectory(path);
    await RNFS.moveFile(decodeURI(copy.localUri), resolvePath(path));
  },

  async sliceFile(path, { start, end }, slotIndex) {
    const slicePath = resolvePath(`${path}.slice${slotIndex}`);
    await BlobUtil.fs.slice(resolvePath(path), slicePath, start, end);
    return {
      uri: `file://${slicePath}`,
      name: 'slice',
      mimeType: 'application/octet-stream',
      sizeBytes: end - start,
    };
  },

  async appendRange(path, source, range, signal) {
    // downloadFile overwrites its destination, so each range goes through a temporary file.
    const temporaryPath = `${RNFS.CachesDirectoryPath}/${generateId()}`;
    const headers = { ...source.headers, Range: `bytes=${range.start}-${range.end - 1}` };
    try {
      const result = await downloadFile(
        { fromUrl: source.uri, toFile: temporaryPath, headers },
        signal,
      );
      if (result?.statusCode !== 206 || result.bytesWritten !== range.end - range.start) {
        return false;
      }
      await createParentDirectory(path);
      await BlobUtil.fs.appendFile(resolvePath(path), temporaryPath, 'uri');
      return true;
    } finally {
      await deleteIfPresent(temporaryPath);
    }
  },

  async writeText(path, text) {
    await createParentDirectory(path);
    await RNFS.writeFile(resolvePath(path), text, 'utf8');
  },

  readText: path => RNFS.readFile(resolvePath(path), 'utf8'),

  async getFileSize(path) {
    const absolutePath = resolvePath(path);
    return (await RNFS.exists(absolutePath)) ? (await RNFS.stat(absolutePath)).size : 0;
  },

  getFileUri: async path => `file://${resolvePath(path)}`,
  deleteDirectory: path => deleteIfPresent(resolvePath(path)),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
