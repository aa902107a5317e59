import { AppError } from '../../services/errors';
import { commonMessages } from './common';
import { contentMessages } from './content';
import { doubtMessages } from './doubts';
import { examMessages } from './exams';
import { invoiceMessages } from './invoices';
import { liveClassMessages } from './liveClasses';
import { memberMessages } from './members';
import { questionImportMessages } from './questionImports';
import { tableMessages } from './tables';

const MESSAGES_BY_CODE: Record<string, string> = {
  ...commonMessages,
  ...contentMessages,
  ...doubtMessages,
  ...examMessages,
  ...invoiceMessages,
  ...liveClassMessages,
  ...memberMessages,
  ...questionImportMessages,
  ...tableMessages,
};

export function getCodeMessage(code: string): string {
  const isInUse = code.startsWith('in_use_by_');
  return (
    MESSAGES_BY_CODE[code] ?? (isInUse ? memberMessages.in_use : commonMessages.internal_error)
  );
}

/** The text that the user sees for `error`. Technical messages are never shown. */
export function getErrorMessage(error: unknown): string {
  return getCodeMessage(error instanceof AppError ? error.code : 'internal_error');
}

export function getFieldErrorMessage(code: string): string {
  return MESSAGES_BY_CODE[code] ?? 'Check this value.';
}
