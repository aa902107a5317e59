import type { ImageCache } from '../../src/platform/imageCache';

const CACHE_NAME = 'images';

export const imageCache: ImageCache = {
  async getLocalUri(url, headers) {
    const cache = await caches.open(CACHE_NAME);
    if (!(await cache.match(url, { ignoreVary: true }))) {
      await cache.add(new Request(url, { headers }));
    }
    const response = await cache.match(url, { ignoreVary: true });
    return URL.createObjectURL(await response!.blob());
  },

  async deleteAll() {
    await caches.delete(CACHE_NAME);
  },
};
