import { Linking } from 'react-native';
import { pressButton, renderApp } from '../../../testing/renderApp';

test.each([
  [/^Call$/, 'tel:+919000000000'],
  [/Hostel/, 'mailto:office@example.com?subject=Hostel%20enquiry'],
])('%s opens %s', async (name, expectedUrl) => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderApp({ role: 'student', screen: 'ContactInstitute' });
  await pressButton(name);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
