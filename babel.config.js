module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be last.
  plugins: [['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }], 'react-native-worklets/plugin'],
};
