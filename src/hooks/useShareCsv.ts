import { usePlatform } from '../context/AppContext';

const BYTE_ORDER_MARK = '\uFEFF';

/** Returns a function that opens the share sheet with a CSV response from the server. */
export function useShareCsv() {
  const { files } = usePlatform();
  return (name: string, text: string) =>
    files.shareTextFile({
      name,
      mimeType: 'text/csv',
      // HTTP clients drop the byte-order mark when they decode, and Excel needs it to read UTF-8.
      text: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
    });
}
