const { availableParallelism } = require('node:os');
const preset = require('@react-native/jest-preset');

// These packages ship ES modules or JSX, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  fakeTimers: { enableGlobally: true, now: Date.parse('2030-01-15T10:00:00+05:30') },
  clearMocks: true,
  // The default on two cores is one worker.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first render in a file loads and transforms the app.
  testTimeout: 120_000,
};

process.env.TZ = 'Asia/Kolkata';
