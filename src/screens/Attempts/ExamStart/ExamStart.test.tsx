import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createAssignedExam } from '../../../../dev/fakeApi/fixtures/exams';
import { getTimeAfter } from '../../../../dev/fakeApi/fixtures/time';
import { advanceTime, renderApp } from '../../../testing/renderApp';

function renderExamStart(fields) {
  const server = createFakeApi();
  server.setRoute('get', '/exams/assigned/{id}', () => createAssignedExam(fields));
  return renderApp({ role: 'student', screen: 'ExamStart', params: { examId: 'exam-1' }, server });
}

test('the minutes shown are capped by the closing time', async () => {
  await renderExamStart({ durationMin: 60, closesAt: getTimeAfter(20) });
  expect(screen.getByText(/you have 20 minutes instead of 60/)).toBeOnTheScreen();
});

test('the start button enables itself at the opening time', async () => {
  await renderExamStart({ opensAt: getTimeAfter(0.1) });
  expect(screen.getByRole('button', { name: 'Opens in 0:06' })).toBeDisabled();
  await advanceTime(7000);
  expect(screen.getByRole('button', { name: 'Start test' })).toBeEnabled();
});
