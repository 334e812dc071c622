const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@?firebase',
  '@exodus',
  '@formatjs',
  '@gorhom',
  '@noble',
  '@orama',
  '@shopify',
  'standard-navigation',
  'bloomfilter',
  'htmlparser2',
  'encoding-sniffer',
  'entities',
  'dom',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  resolver: '<rootDir>/dev/jest-resolver.js',
  setupFiles: [
    '<rootDir>/test/phone/as-hermes.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/device.js',
  ],
  testEnvironment: '<rootDir>/test/phone/environment.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '\\.cjs\\.js$'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    // Firestore's phone build talks through XMLHttpRequest, which Node lacks.
    '^firebase/firestore$': require.resolve('@firebase/firestore'),
  },
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 300_000 };
