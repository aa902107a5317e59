export const examMessages = {
  empty_question: 'Write the question or add a picture of it.',
  empty_option: 'Write this option or add a picture.',
  too_few_options: 'Give at least two options.',
  no_correct_answer: 'Every question needs a correct answer.',
  too_many_correct: 'A single-choice question has one correct answer.',
  invalid_number: 'Enter a plain number, like -2.5.',
  tolerance_required: 'With the usual ±0.01, an answer of 0 would count. Enter a smaller margin.',
  too_many_questions: 'A test holds up to 500 questions. Narrow the filters first.',

  no_questions: 'Add at least one question.',
  invalid_window: 'The test must close after it opens.',
  window_ended: 'The closing time has already passed.',
  exam_has_attempts: 'Students have started this test, so this can’t change.',
  exam_released: 'The answers are already out, so this can’t change.',
  exam_in_progress: 'Wait until the test closes and everyone has finished.',

  exam_not_open: 'This test hasn’t opened yet.',
  exam_closed: 'This test has closed.',
  no_attempts_left: 'You’ve used all your attempts at this test.',
  attempt_not_graded: 'This test hasn’t been submitted yet.',

  one_face_required:
    'The selfie must show exactly one face. Face the camera, alone, in good light.',
  selfie_required: 'Take a new selfie to start this test.',
  attempt_on_other_device:
    'This test was started on another phone or sign-in. Your teacher can readmit you on this one. No answer is lost.',
  extra_minutes_required: 'Give at least 1 minute to reopen the test.',
  later_attempt_exists: 'This student has started a newer attempt.',
};
