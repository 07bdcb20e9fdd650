import { BottomSheetView } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp } from '../../../test/support/testApp';
import { lightColors } from '../../styles';
import Sheet from './Sheet';

test('the content has a background, which on Android stops touches from reaching the canvas', async () => {
  renderWithApp(<Sheet title="Text" onClose={jest.fn()} />, await createTestApp());

  const { style } = screen.UNSAFE_getByType(BottomSheetView.type).props;

  expect(style.backgroundColor).toBe(lightColors.surface);
});
