import { createSnapLines, findSnapAngle, snapRect } from './snapping';

const snapLines = createSnapLines({ width: 1000, height: 800 }, [
  { x: 100, y: 100, width: 50, height: 50 },
]);

test('snapRect centers a rectangle that is close to the page center', () => {
  const result = snapRect({ x: 453, y: 346, width: 100, height: 100 }, snapLines, 5);

  expect(result).toEqual({ offset: { x: -3, y: 4 }, guides: { x: 500, y: 400 } });
});

test('snapRect snaps one axis to the edge of another rectangle', () => {
  const result = snapRect({ x: 152, y: 600, width: 100, height: 100 }, snapLines, 5);

  expect(result).toEqual({ offset: { x: -2, y: 0 }, guides: { x: 150, y: null } });
});

test('snapRect takes the nearest of several lines within the tolerance', () => {
  const result = snapRect({ x: 141, y: 600, width: 100, height: 100 }, snapLines, 20);

  expect(result.guides.x).toBe(150);
});

test.each([
  [43, 45],
  [-93, -90],
  [30, null],
])('findSnapAngle(%d) is %p', (degrees, expected) => {
  expect(findSnapAngle(degrees)).toBe(expected);
});
