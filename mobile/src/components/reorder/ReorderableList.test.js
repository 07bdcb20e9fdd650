import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp } from '../../../test/support/testApp';
import ReorderableList from './ReorderableList';

const HEADER_HEIGHT = 200;
const onReorder = jest.fn();

// Seven cells of 100 by 100 points, in three columns under the header.
beforeEach(async () => {
  onReorder.mockClear();
  const grid = (
    <ReorderableList
      data={[...'abcdefg']}
      renderItem={({ item }) => <Text>{item}</Text>}
      header={<Text>Header</Text>}
      columnCount={3}
      cellHeight={100}
      onReorder={onReorder}
    />
  );
  renderWithApp(grid, await createTestApp());
  await fireLayout(await screen.findByTestId('reorder-viewport'), { width: 300, height: 600 });
  await fireLayout(screen.getByText('Header'), { width: 300, height: HEADER_HEIGHT });
});

function fireLayout(element, layout) {
  return act(async () => fireEvent(element, 'layout', { nativeEvent: { layout } }));
}

function performDrag(start, end, finalState = State.END) {
  const pressEvent = { ...start, translationX: 0, translationY: 0 };
  return act(async () =>
    fireGestureHandler(getByGestureTestId('reorder'), [
      { state: State.BEGAN, ...pressEvent },
      { state: State.ACTIVE, ...pressEvent },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]),
  );
}

test('a cell dropped on another row and column reports both indexes', async () => {
  await performDrag({ x: 50, y: 250 }, { x: 250, y: 350 });

  expect(onReorder).toHaveBeenCalledWith(0, 5);
});

test('a cell dropped after the last one moves to the end', async () => {
  await performDrag({ x: 150, y: 250 }, { x: 250, y: 540 });

  expect(onReorder).toHaveBeenCalledWith(1, 6);
});

test('a drag that starts on the header reorders nothing', async () => {
  await performDrag({ x: 50, y: 100 }, { x: 250, y: 350 });

  expect(onReorder).not.toHaveBeenCalled();
});

test('a cancelled drag reorders nothing', async () => {
  await performDrag({ x: 50, y: 250 }, { x: 250, y: 350 }, State.CANCELLED);

  expect(onReorder).not.toHaveBeenCalled();
});
