import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useControlsVisibility } from '../../src/presentation/screens/tv/useControlsVisibility';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['hides the controls after 5 seconds', false],
  ['keeps the controls for a screen reader', true],
])('%s', async (_, isScreenReaderEnabled) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  const { result } = renderHook(() => useControlsVisibility('channel-1'));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(result.current.areControlsVisible).toBe(isScreenReaderEnabled);
});
