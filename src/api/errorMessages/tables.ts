export const tableMessages = {
  table_empty: 'That file is empty.',
  table_malformed_csv:
    'That file has a quotation mark (") without its pair. Fix it, or save the file as Excel.',
  table_not_utf8:
    'We can’t read the text in that file. Save it as Excel (.xlsx) or “CSV UTF-8” and try again.',
  table_password_protected: 'That file has a password. Save a copy without one and try again.',
  table_too_large:
    'That file is too large. Copy just the rows you need into a new file of under 10 MB.',
  table_unreadable: 'That file is damaged or isn’t a spreadsheet. Use a CSV, Excel or ODS file.',
};
