import type { DocumentKind, FileAccess, LocalFile } from '../../src/platform/files';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  audio: 'audio/*',
  image: 'image/*',
  pdf: '.pdf',
  spreadsheet: '.csv,.tsv,.txt,.xls,.xlsx,.ods',
  video: 'video/*',
};

export function createLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

export const files: FileAccess = {
  pickDocument(kinds) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kinds.map(kind => ACCEPTED_TYPES[kind]).join(',');
    return new Promise(resolve => {
      input.onchange = () => resolve(input.files?.[0] ? createLocalFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  async appendToForm(form, fieldName, file) {
    const response = await fetch(file.uri);
    form.append(fieldName, new File([await response.blob()], file.name));
  },

  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
