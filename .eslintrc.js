const NATIVE_LIBRARIES = [
  '@notifee/*',
  '@react-native-community/datetimepicker',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  '@sayem314/react-native-keep-awake',
  'jail-monkey',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-capture-protection',
  'react-native-device-info',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
  'react-native-webrtc',
];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'src/ must build without dev/.' };
const NATIVE_IMPORTS = {
  group: [...NATIVE_LIBRARIES, '**/platform/native', '**/platform/native/*'],
  message: 'Use the adapter from usePlatform().',
};
const TRANSPORT_IMPORTS = {
  group: ['axios', 'socket.io-client'],
  message: 'Use a hook from src/api/.',
};

function restrictImports(...patterns) {
  const paths = ['date-fns', 'lucide-react-native'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Import the submodule: the package root adds megabytes to the bundle.',
  }));
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] };
}

const TEST_FILES = ['*.test.*', 'src/testing/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'test-results/', 'src/api/schema.d.ts'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(DEV_IMPORTS, NATIVE_IMPORTS, TRANSPORT_IMPORTS),
        'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      },
    },
    {
      files: ['src/services/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEV_IMPORTS, NATIVE_IMPORTS),
    },
    {
      files: ['src/platform/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEV_IMPORTS),
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Use a colour from src/theme/.',
          },
        ],
      },
    },
  ],
};
