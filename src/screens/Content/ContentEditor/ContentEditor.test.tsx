import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../../testing/renderApp';

async function openEditor(buttonLabel: string) {
  const app = await renderApp({ role: 'teacher', screen: 'ContentList' });
  await pressButton(buttonLabel);
  return app;
}

test('a missing file is reported together with the other errors', async () => {
  await openEditor('New lecture');
  await pressButton('Upload');
  expect(screen.getByText('Choose a file.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('notes are published to the classroom’s only batch', async () => {
  const { server } = await openEditor('New lecture');
  await pressControl('tab', 'Notes');
  await pressButton('Subject: Choose');
  await pressControl('radio', 'Chemistry');
  await pressButton('Classroom: Choose');
  await pressControl('radio', 'Room 1');
  await typeText('Title', 'Acids');
  await typeText('Notes', 'An acid donates a proton.');
  await pressButton('Publish notes');
  expect(server.listCalls('post /content')).toMatchObject([
    { body: { kind: 'text', batchId: 'batch-1', body: 'An acid donates a proton.' } },
  ]);
});

test('the list shows an edited title', async () => {
  await openEditor('Edit: Torque');
  await typeText('Title', 'Levers');
  await pressButton('Save changes');
  expect(screen.getByText('Levers')).toBeOnTheScreen();
});

test('deleting returns to a list without the item', async () => {
  await openEditor('Edit: Torque');
  await pressButton('Delete lecture');
  await pressButton('Delete');
  expect(screen.getByText('Hearing beats')).toBeOnTheScreen();
  expect(screen.queryByText('Torque')).toBeNull();
});
