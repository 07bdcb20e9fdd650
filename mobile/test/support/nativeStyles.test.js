import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { listIgnoredClassNames, registerNativeStyles } from './nativeStyles';

beforeEach(registerNativeStyles);

test('a class with no native style is listed', () => {
  render(<View className="flex-1 cursor-grab" />);

  expect(listIgnoredClassNames()).toEqual(['cursor-grab']);
});

test('a class on a component that NativeWind does not know is listed', () => {
  render(<Svg className="flex-1" />);

  expect(listIgnoredClassNames()).toEqual(['flex-1']);
});
