import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import useSideSheetWidth from './useSideSheetWidth';

test.each([
  { windowName: 'a phone in portrait', width: 390, height: 844, expectedWidth: 0 },
  { windowName: 'a phone in landscape', width: 844, height: 390, expectedWidth: 380 },
  { windowName: 'a small phone in landscape', width: 568, height: 320, expectedWidth: 320 },
  { windowName: 'half of a split screen', width: 390, height: 410, expectedWidth: 0 },
  { windowName: 'a tablet in landscape', width: 1180, height: 820, expectedWidth: 0 },
])('returns $expectedWidth for $windowName', ({ width, height, expectedWidth }) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

  const { result } = renderHook(useSideSheetWidth);

  expect(result.current).toBe(expectedWidth);
});
