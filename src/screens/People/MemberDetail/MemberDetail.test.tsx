import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';

function renderStudent() {
  return renderApp({ role: 'management', screen: 'MemberDetail', params: { memberId: 'student' } });
}

test('a deactivated student can be reactivated', async () => {
  await renderStudent();
  await pressButton('Deactivate');
  await screen.findByText('Deactivate Asha Rao?');
  await pressButton('Deactivate');
  expect(screen.getByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
});

test('a student who becomes a teacher leaves their batches', async () => {
  const { server } = await renderStudent();
  await pressButton('Edit details');
  await pressControl('tab', 'Teacher');
  await pressButton('Save changes');
  expect(server.listCalls('patch /members/{id}')).toMatchObject([
    { body: { role: 'teacher', batchIds: [] } },
  ]);
});
