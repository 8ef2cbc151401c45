import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
notifyManager.setNotifyFunction(notify => act(notify));
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
