const { assertReleaseApiUrl, loadApiUrl } = require('./scripts/api-url');

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl(loadApiUrl());
  }
  const dotenvPlugin = ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }];
  return {
    presets: ['module:@react-native/babel-preset'],
    // Tests mock `@env`, so that they never reach the server in a developer's `.env`. The worklets plugin must be last.
    plugins: [...(api.env('test') ? [] : [dotenvPlugin]), 'react-native-worklets/plugin'],
  };
};
