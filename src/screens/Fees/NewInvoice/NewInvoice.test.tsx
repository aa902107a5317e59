import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '../../../testing/renderApp';

beforeEach(() => renderApp({ role: 'management', screen: 'NewInvoice', params: {} }));

test('an invoice needs a batch', async () => {
  await pressButton('Send invoices');
  expect(screen.getByText('Choose at least one batch.')).toBeOnTheScreen();
});

test('an amount with a thousands separator is not read as a decimal', async () => {
  await typeText('Amount', '12,500');
  await pressButton('Send invoices');
  expect(screen.getByText('Enter an amount, like 12500.')).toBeOnTheScreen();
});

test('a new instalment repeats the previous amount', async () => {
  await typeText('Amount', '6000');
  await pressButton('Add an instalment');
  expect(screen.getByText('₹12,000 per student in total')).toBeOnTheScreen();
});
