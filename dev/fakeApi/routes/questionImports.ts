import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import { addRecord, createPage, findRecord, removeRecord, type FakeServer } from '../FakeServer';
import { createQuestionImport } from '../fixtures/questionImports';

export function registerQuestionImportRoutes(server: FakeServer): void {
  const imports = [createQuestionImport()];

  function updateDrafts(id: string, { draftIds, ...changes }: Schemas['QuestionDraftUpdate']) {
    const resolution = changes.correct?.length
      ? { warnings: [], errorCode: null, isSelected: true }
      : {};
    return findRecord(imports, id)
      .drafts.filter(draft => draftIds.includes(draft.id))
      .map(draft =>
        Object.assign<Schemas['QuestionDraft'], object, object>(draft, resolution, changes),
      );
  }

  server.setRoute('get', '/questions/imports', () => createPage(imports));
  server.setRoute('post', '/questions/imports', () =>
    addRecord(imports, createQuestionImport({ id: generateId() })),
  );
  server.setRoute('get', '/questions/imports/template', () => 'Question,Option A,Option B,Answer');
  server.setRoute('get', '/questions/imports/{id}', ({ path }) => findRecord(imports, path.id));
  server.setRoute('delete', '/questions/imports/{id}', ({ path }) =>
    removeRecord(imports, path.id),
  );
  server.setRoute('patch', '/questions/imports/{id}/drafts', ({ path, body }) => ({
    drafts: updateDrafts(path.id, body),
  }));
  server.setRoute('post', '/questions/imports/{id}/answer-key', ({ path }) => ({
    drafts: updateDrafts(path.id, { draftIds: [1], correct: ['joule'] }),
    unusedEntries: [],
  }));
  server.setRoute('post', '/questions/imports/{id}/accept', ({ path }) => {
    const questionImport = findRecord(imports, path.id);
    const drafts = questionImport.drafts.filter(draft => draft.isSelected && !draft.questionId);
    for (const draft of drafts) {
      draft.questionId = generateId();
      questionImport.addedCount = questionImport.questionIds.push(draft.questionId);
    }
    return { addedCount: drafts.length };
  });
  server.setRoute('post', '/questions/recognized-text', ({ body }) => {
    const [text = '', ...optionTexts] = body.text.split('\n');
    return { text, optionTexts };
  });
}
