import { BottomSheetView } from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp } from '../../../test/support/testApp';
import { lightColors } from '../../styles';
import Sheet from './Sheet';

test('the content has a background, which on Android stops touches from reaching the canvas', async () => {
  renderWithApp(<Sheet title="Text" onClose={jest.fn()} />, await createTestApp());

  const { style } = screen.UNSAFE_getByType(BottomSheetView.type).props;

  expect(style.backgroundColor).toBe(lightColors.surface);
});

describe('with the keyboard open', () => {
  const KEYBOARD_HEIGHT = 300;

  async function renderContentStyle(keyboardState, sheetProps) {
    useKeyboardState.mockImplementation((selector) => selector(keyboardState));
    renderWithApp(
      <Sheet title="Text" onClose={jest.fn()} {...sheetProps} />,
      await createTestApp(),
    );
    return (await screen.findByLabelText('Text')).props.style;
  }

  test('a tool sheet keeps its whole height above the keyboard', async () => {
    const closedStyle = await renderContentStyle({ isVisible: false, height: KEYBOARD_HEIGHT });

    const openStyle = await renderContentStyle({ isVisible: true, height: KEYBOARD_HEIGHT });

    expect(openStyle).toMatchObject({
      maxHeight: closedStyle.maxHeight + KEYBOARD_HEIGHT,
      paddingBottom: KEYBOARD_HEIGHT,
    });
  });

  test('a modal sheet stays inside the window', async () => {
    const keyboardState = { isVisible: true, height: KEYBOARD_HEIGHT };

    const { maxHeight } = await renderContentStyle(keyboardState, { isModal: true });

    expect(maxHeight).toBeLessThan(Dimensions.get('window').height);
  });
});
