/** Stores files in the origin private file system, in one directory, named by their encoded path. */
import type { MediaFiles } from '../../src/platform/mediaFiles';
import { createLocalFile } from './files';

async function openHandle(path: string, options?: FileSystemGetFileOptions) {
  const root = await navigator.storage.getDirectory();
  return root.getFileHandle(encodeURIComponent(path), options);
}

async function readFile(path: string): Promise<File> {
  return (await openHandle(path)).getFile();
}

async function writeFile(path: string, data: Blob | string, position = 0): Promise<void> {
  const handle = await openHandle(path, { create: true });
  const stream = await handle.createWritable({ keepExistingData: position > 0 });
  await stream.write({ type: 'write', position, data });
  await stream.close();
}

export const mediaFiles: MediaFiles = {
  importFile: async (path, file) => writeFile(path, await (await fetch(file.uri)).blob()),

  sliceFile: async (path, { start, end }) =>
    createLocalFile(new File([(await readFile(path)).slice(start, end)], 'slice')),

  async appendRange(path, source, { start, end }, signal) {
    const headers = { ...source.headers, Range: `bytes=${start}-${end - 1}` };
    const data = await fetch(source.uri, { headers, signal })
      .then(response => (response.status === 206 ? response.blob() : null))
      .catch(() => null);
    if (data?.size !== end - start) {
      return false;
    }
    await writeFile(path, data, start);
    return true;
  },

  writeText: writeFile,
  readText: async path => (await readFile(path)).text(),
  getFileSize: async path => (await readFile(path).catch(() => null))?.size ?? 0,
  getFileUri: async path => URL.createObjectURL(await readFile(path)),

  async deleteDirectory(path) {
    const root = await navigator.storage.getDirectory();
    for await (const name of root.keys()) {
      if (decodeURIComponent(name).startsWith(`${path}/`)) {
        await root.removeEntry(name);
      }
    }
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
