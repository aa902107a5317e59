import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { DocumentKind, FileAccess } from '../files';

const OPEN_DOCUMENT_SPREADSHEET =
  Platform.OS === 'ios'
    ? 'org.oasis-open.opendocument.spreadsheet'
    : 'application/vnd.oasis.opendocument.spreadsheet';

const PICKER_TYPES: Record<DocumentKind, string[]> = {
  audio: [types.audio],
  image: [types.images],
  pdf: [types.pdf],
  spreadsheet: [
    types.csv,
    types.plainText,
    types.xls,
    types.xlsx,
    OPEN_DOCUMENT_SPREADSHEET,
  ].flat(),
  video: [types.video],
};

export const files: FileAccess = {
  async pickDocument(kinds) {
    try {
      const [picked] = await pick({ type: kinds.flatMap(kind => PICKER_TYPES[kind]) });
      return {
        uri: picked.uri,
        name: picked.name ?? 'file',
        mimeType: picked.type ?? 'application/octet-stream',
        sizeBytes: picked.size ?? 0,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async appendToForm(form, fieldName, file) {
    form.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
  },

  async shareTextFile({ name, mimeType, text }) {
    // `name` can hold user text, so path separators and URI delimiters are replaced.
    const path = `${RNFS.CachesDirectoryPath}/${name.replace(/[/\\:#?%]/g, '-')}`;
    await RNFS.writeFile(path, text, 'utf8');
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },
};
