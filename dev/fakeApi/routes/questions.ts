import type { Schemas } from '../../../src/api/types';
import type { QuestionFilters } from '../../../src/api/questions';
import { generateId } from '../../../src/utils/ids';
import { matchesSearch } from '../../../src/utils/text';
import { addRecord, createPage, findRecord, removeRecord, type FakeServer } from '../FakeServer';
import { FILES_BY_KIND } from '../fixtures/content';
import { createQuestion, createQuestions } from '../fixtures/exams';

const FIXTURE_IMAGE = { url: FILES_BY_KIND.image.url, width: 512, height: 512 };

function convertBody({
  options = [],
  tolerance,
  marks,
  negative,
  keepsOptionOrder,
  ...fields
}: Schemas['QuestionUpdate']): Partial<Schemas['QuestionResponse']> {
  return {
    ...fields,
    options: options.map(option => ({
      text: '',
      imageUrl: null,
      ...option,
      keepsPosition: Boolean(option.keepsPosition),
    })),
    keepsOptionOrder: Boolean(keepsOptionOrder),
    tolerance: tolerance ? String(tolerance) : null,
    marks: Number(marks),
    negative: Number(negative),
  };
}

export function registerQuestionRoutes(server: FakeServer): void {
  const questions = createQuestions();

  function filterQuestions({ subjectId, topic, search = '' }: QuestionFilters) {
    return questions.filter(
      question =>
        (!subjectId || question.subjectId === subjectId) &&
        (!topic || question.topic === topic) &&
        matchesSearch(question.text, search),
    );
  }

  server.setRoute('get', '/questions', ({ query }) => createPage(filterQuestions(query)));
  server.setRoute('get', '/questions/ids', ({ query }) => ({
    ids: filterQuestions(query).map(({ id }) => id),
  }));
  server.setRoute('get', '/questions/topics', ({ query: { subjectId } }) => {
    const names = new Set(filterQuestions({ subjectId }).flatMap(({ topic }) => topic || []));
    return createPage(
      [...names].map(name => ({
        name,
        questionCount: filterQuestions({ subjectId, topic: name }).length,
      })),
    );
  });
  server.setRoute('post', '/questions', ({ body }) =>
    addRecord(questions, createQuestion({ ...convertBody(body), id: generateId() })),
  );
  server.setRoute('patch', '/questions/{id}', ({ path, body }) =>
    Object.assign(findRecord(questions, path.id), convertBody(body)),
  );
  server.setRoute('delete', '/questions/{id}', ({ path }) => removeRecord(questions, path.id));
  server.setRoute('post', '/questions/option-flags', ({ body }) => ({
    keepsOptionOrder: false,
    keepsPosition: body.optionTexts.map(() => false),
  }));
  server.setRoute('post', '/images', () => FIXTURE_IMAGE);
}
