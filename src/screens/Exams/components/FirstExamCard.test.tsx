import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createPage } from '../../../../dev/fakeApi/FakeServer';
import { pressButton, renderApp } from '../../../testing/renderApp';

let server;

beforeEach(() => {
  server = createFakeApi();
  server.setRoute('get', '/exams', () => createPage([]));
});

test('a teacher with questions and no exam is led to the builder', async () => {
  await renderApp({ role: 'teacher', server });
  await pressButton('Build your first test');
  expect(screen.getByRole('heading', { name: 'New test' })).toBeOnTheScreen();
});

test('a teacher with an empty bank is led to the question editor', async () => {
  server.setRoute('get', '/questions', () => createPage([]));
  await renderApp({ role: 'teacher', server });
  await pressButton('Write a question');
  expect(screen.getByRole('button', { name: 'Save question' })).toBeOnTheScreen();
});

test('a teacher without a batch is told to ask management', async () => {
  server.setRoute('get', '/institutes/{id}/batches', () => createPage([]));
  await renderApp({ role: 'teacher', server });
  expect(await screen.findByText(/^Ask management/)).toBeOnTheScreen();
});
