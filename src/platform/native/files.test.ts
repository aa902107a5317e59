import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  // On Android, `csv` is an array.
  types: { csv: ['text/csv', 'text/comma-separated-values'] },
}));
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/caches', writeFile: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('cancelling the picker gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pickDocument(['pdf'])).toBeNull();
});

test('the spreadsheet picker accepts each CSV type', async () => {
  pick.mockResolvedValue([{ uri: 'content://1' }]);
  await files.pickDocument(['spreadsheet']);
  expect(pick.mock.calls[0][0].type).toEqual(
    expect.arrayContaining(['text/csv', 'text/comma-separated-values']),
  );
});

test('a shared file’s name cannot leave the cache directory', async () => {
  await files.shareTextFile({ name: '../Mock #1.csv', mimeType: 'text/csv', text: '' });
  expect(Share.open.mock.calls[0][0].url).toBe('file:///caches/..-Mock%20-1.csv');
});
