import { getFieldErrorMessage } from '../../../api/errorMessages';
import type { Draft } from '../../../api/questionImports';
import type { Schemas } from '../../../api/types';
import { joinDetails } from '../../../utils/text';

type Warning = Schemas['DraftWarning'];

export const WARNING_TEXTS: Record<Warning, { label: string; advice?: string }> = {
  no_answer: { label: 'No answer found' },
  invalid: { label: 'Needs editing' },
  answer_uncertain: {
    label: 'Check the answer',
    advice: 'The answer could be read in more than one way.',
  },
  options_uncertain: {
    label: 'Check the options',
    advice: 'An option may be missing or may belong elsewhere.',
  },
  duplicate: {
    label: 'Likely duplicate',
    advice: 'The same question is in your bank or earlier in this file.',
  },
  text_uncertain: {
    label: 'Check the text',
    advice: 'Parts may be misread. Edit the text, or use it as printed.',
  },
  answer_visible: {
    label: 'Answer may show',
    advice: 'The printed question marks an option. Use it as text.',
  },
  image_missing: {
    label: 'Picture missing',
    advice: 'The file links to a picture. Edit the question to add it.',
  },
  unknown_subject: {
    label: 'Check the subject',
    advice: 'The file names a subject that your institute doesn’t have.',
  },
  marks_unreadable: { label: 'Check the marks', advice: 'We couldn’t read the marks in the file.' },
};

function getWarningAdvice(warning: Warning, { errorCode, rowNumber }: Draft): string | undefined {
  if (warning === 'invalid') {
    return getFieldErrorMessage(errorCode ?? '');
  }
  if (warning === 'text_uncertain' && rowNumber !== null) {
    return 'A cell in this row shows a formula error. Edit the question.';
  }
  return WARNING_TEXTS[warning].advice;
}

export function getDraftAdvice(draft: Draft): string {
  return draft.warnings
    .map(warning => getWarningAdvice(warning, draft))
    .filter(Boolean)
    .join(' ');
}

/** "Q1 · page 1" or "Q1 · Optics · row 2". */
export function getDraftTitle({ number, pageNumber, sheetName, rowNumber }: Draft): string {
  return joinDetails(
    `Q${number}`,
    sheetName,
    pageNumber ? `page ${pageNumber}` : `row ${rowNumber}`,
  );
}
