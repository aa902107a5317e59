import { NativeModules } from 'react-native';
import { getApiUrl } from './apiUrl';

afterEach(() => {
  global.__DEV__ = true;
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8000'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:8000'],
  ['file:///Chalkline.app/main.jsbundle', 'http://localhost:8000'],
])('a debug build loaded from %s uses %s', (scriptURL, expected) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  expect(getApiUrl('')).toBe(expected);
});

test('a trailing slash is removed', () => {
  expect(getApiUrl('https://example.com/')).toBe('https://example.com');
});

test.each(['', 'http://example.com'])('a release build refuses the URL "%s"', url => {
  global.__DEV__ = false;
  expect(() => getApiUrl(url)).toThrow('must be an https:// URL');
});
