import getBabelConfig from '../babel.config';

const getReleaseConfig = () => getBabelConfig({ env: name => name === 'production' });

test.each(['', 'http://127.0.0.1:8000', 'https://api.example.com/'])(
  'a release build fails for API_URL="%s"',
  apiUrl => {
    process.env.API_URL = apiUrl;

    expect(getReleaseConfig).toThrow('A release build needs API_URL');
  },
);

test('a release build accepts an https address', () => {
  process.env.API_URL = 'https://api.example.com';

  expect(getReleaseConfig).not.toThrow();
});
