// The library's own cleanup yields to the event loop first, in which a timer can update the app outside `act`.
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanup, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// A test that expects a message replaces the console method with `jest.spyOn`.
const consoleErrors: Error[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...values) => consoleErrors.push(new Error(`Unexpected console.${level}: ${format(...values)}`));
}

afterEach(() => {
  cleanup();
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
