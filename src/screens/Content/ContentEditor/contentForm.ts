import * as v from 'valibot';
import { contentMessages } from '../../../api/errorMessages/content';
import type { Schemas } from '../../../api/types';
import { useAppForm } from '../../../hooks/useAppForm';
import type { LocalFile } from '../../../platform/files';
import { requireText } from '../../../utils/formSchemas';

const DETAIL_ENTRIES = {
  title: requireText('Enter a title.'),
  classroomId: requireText('Choose a classroom.'),
  batchId: requireText('Choose a batch.'),
  subjectId: requireText('Choose a subject.'),
};

function createSchema(isNew: boolean) {
  return v.variant('kind', [
    v.object({
      ...DETAIL_ENTRIES,
      kind: v.literal('text'),
      file: v.null(),
      body: requireText(contentMessages.body_required),
    }),
    v.object({
      ...DETAIL_ENTRIES,
      kind: v.picklist(['video', 'audio', 'image']),
      file: v.custom<LocalFile | null>(
        file => !isNew || file !== null,
        contentMessages.file_required,
      ),
      // Notes typed before the kind was changed stay in the form, but are not sent.
      body: v.pipe(
        v.string(),
        v.transform(() => undefined),
      ),
    }),
  ]);
}

export function useContentForm(content?: Schemas['ContentResponse']) {
  return useAppForm(createSchema(content === undefined), {
    kind: content?.kind ?? 'video',
    file: null,
    body: content?.body ?? '',
    title: content?.title ?? '',
    classroomId: content?.classroomId ?? '',
    batchId: content?.batchId ?? '',
    subjectId: content?.subjectId ?? '',
  });
}

export type ContentForm = ReturnType<typeof useContentForm>;
