import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import { matchesSearch } from '../../../src/utils/text';
import { addRecord, createPage, findRecord, removeRecord, type FakeServer } from '../FakeServer';
import { createContent, createContentItems, FILES_BY_KIND } from '../fixtures/content';

type Content = Schemas['ContentResponse'];

function convertBody({
  kind,
  title,
  subjectId,
  body,
  sizeBytes,
}: Schemas['ContentCreate']): Content {
  const upload: Partial<Content> = sizeBytes
    ? { sizeBytes, status: 'uploading', nextChunkIndex: 0 }
    : {};
  return createContent({ id: generateId(), kind, title, subjectId, body: body ?? null, ...upload });
}

export function registerContentRoutes(server: FakeServer, items = createContentItems()): void {
  const updateContent = (id: string, changes: Partial<Content>) =>
    Object.assign(findRecord(items, id), changes);

  server.setRoute('get', '/content', ({ query: { subjectId, progress, search = '', limit } }) =>
    createPage(
      items
        .filter(content => !subjectId || content.subjectId === subjectId)
        .filter(content => progress !== 'new' || content.isNew)
        .filter(content => progress !== 'unfinished' || content.view?.positionSeconds)
        .filter(content => matchesSearch(content.title, search))
        .slice(0, limit),
    ),
  );
  server.setRoute('post', '/content', ({ body }) => addRecord(items, convertBody(body)));
  server.setRoute('get', '/content/{id}', ({ path }) => findRecord(items, path.id));
  server.setRoute('patch', '/content/{id}', ({ path, body }) =>
    Object.assign(findRecord(items, path.id), body, { body: body.body ?? null }),
  );
  server.setRoute('delete', '/content/{id}', ({ path }) => removeRecord(items, path.id));
  server.setRoute('put', '/content/{id}/chunks/{index}', ({ path: { id, index } }) => {
    const { sizeBytes, chunkSizeBytes } = findRecord(items, id);
    const uploadedBytes = Math.min((index + 1) * chunkSizeBytes, sizeBytes);
    return updateContent(id, {
      uploadedBytes,
      nextChunkIndex: uploadedBytes < sizeBytes ? index + 1 : null,
    });
  });
  server.setRoute('post', '/content/{id}/complete', ({ path }) =>
    updateContent(path.id, { status: 'ready', ...FILES_BY_KIND[findRecord(items, path.id).kind] }),
  );
  server.setRoute('post', '/content/{id}/restart', ({ path, body }) =>
    updateContent(path.id, convertBody({ ...findRecord(items, path.id), ...body })),
  );
  server.setRoute('put', '/content/{id}/view', ({ path, body }) => {
    updateContent(path.id, { isNew: false, view: body as Schemas['ContentViewResponse'] });
  });
}
