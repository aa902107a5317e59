import { act, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../../../platform/dateTimePicker';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';

function renderExamDetail() {
  return renderApp({ role: 'teacher', screen: 'ExamDetail', params: { examId: 'exam-1' } });
}

test('Duplicate opens the builder with a copy', async () => {
  await renderExamDetail();
  await pressButton('Duplicate');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Physics unit test (copy)');
});

test('moving the opening time keeps the length of the window', async () => {
  const { server, platform } = await renderExamDetail();
  await pressButton('Reschedule');
  await pressButton(/^Opens/);
  const picker: DateTimePickerProps = (platform.DateTimePicker as jest.Mock).mock.lastCall[0];
  await act(async () => picker.onConfirm(new Date('2030-01-20T04:30:00Z')));
  await pressButton('Save new time');
  expect(server.listCalls('patch /exams/{id}')).toMatchObject([
    { body: { opensAt: '2030-01-20T04:30:00.000Z', closesAt: '2030-01-20T07:30:00.000Z' } },
  ]);
});

test('the teacher can list the alerts that failed', async () => {
  await renderExamDetail();
  await pressButton(/Student alerts/);
  await pressControl('tab', 'Failed');
  expect(screen.getByText('Text message · Notified in the app instead')).toBeOnTheScreen();
});
