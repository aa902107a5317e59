export const questionImportMessages = {
  question_file_too_large: 'That file is over 50 MB. Split it, or save a smaller copy.',
  too_many_question_rows: 'That file has more than 5,000 questions. Split it into smaller files.',
  sheet_without_questions:
    'We couldn’t find a question column. Name the columns Question, Option A, Option B and Answer, or start from the template.',
  pdf_password_protected: 'That PDF has a password. Save a copy without one and try again.',
  pdf_damaged: 'That PDF is damaged and can’t be opened. Save or download it again.',
  pdf_too_many_pages: 'That PDF has more than 300 pages. Save just the pages you need.',
  pdf_too_complex: 'That PDF is too heavy to read. Save just the pages you need and try again.',
  pdf_without_text:
    'That PDF is a scan, so it has no text to read. Add its questions from photos instead.',
  pdf_without_questions: 'We couldn’t find numbered questions, like “1.” or “Q1”, in that PDF.',
  import_timed_out: 'The server didn’t get to this file in time. Please send it again.',
  invalid_answer_key: 'Write each question’s number and its answer, like 1-B 2-AC 3-9.8.',
  subject_deleted: 'The subject of these questions was deleted. Set another one first.',
};
