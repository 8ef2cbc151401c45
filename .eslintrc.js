const NATIVE_ONLY_LIBRARIES = [
  '@env',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  ...[
    'blob-util',
    'bootsplash',
    'date-picker',
    'haptic-feedback',
    'image-picker',
    'incall-manager',
    'keychain',
    'localize',
    'permissions',
    'share',
    'video',
    'webrtc',
    'webview',
    'wifi-reborn',
  ].map(name => `react-native-${name}`),
];
const PHONE_ONLY_MODULES = [...NATIVE_ONLY_LIBRARIES, '**/adapters/phone', '**/adapters/phone/**'];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', ...patterns] }] } };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server', '/android', '/ios', '/vendor', '/test-results', '*.generated.*'],
  overrides: [
    { files: ['*.mjs'], env: { node: true, es2022: true }, parserOptions: { sourceType: 'module', ecmaVersion: 2022 } },
    // Playwright requires a fixture's first parameter to be a destructuring pattern, and names its second `use`.
    { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
    // Imports point one way: presentation, infrastructure, data, domain.
    restrictImports(['App.tsx', 'src/presentation/**'], PHONE_ONLY_MODULES),
    restrictImports(['src/infrastructure/**'], [...PHONE_ONLY_MODULES, '**/presentation/**']),
    restrictImports(['src/infrastructure/adapters/phone/**'], ['**/presentation/**']),
    restrictImports(['src/data/**'], [...PHONE_ONLY_MODULES, '**/presentation/**', '**/infrastructure/**']),
    restrictImports(['src/domain/**'], ['react*', '**/presentation/**', '**/infrastructure/**', '**/data/**']),
  ],
};
