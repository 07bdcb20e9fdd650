import { fireEvent, render, screen } from '@testing-library/react-native';

import SliderRow from './SliderRow';

test.each([
  [Math.fround(1.2), 1.2],
  [-3.7e-9, 0],
])('the single-precision value %d is reported as %d', (nativeValue, expectedValue) => {
  const onChange = jest.fn();
  render(<SliderRow label="Size" value={1} min={-1} max={2} step={0.05} onChange={onChange} />);

  fireEvent(screen.getByLabelText('Size'), 'valueChange', nativeValue);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
