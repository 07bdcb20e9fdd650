import { PointMode, Skia } from '@shopify/react-native-skia';

const RECT = { x: 0, y: 0, width: 1, height: 1 };

test.each([
  ['rotate takes 3 values', (canvas) => canvas.rotate(90)],
  ['saveLayer needs bounds from Skia.XYWHRect', (canvas) => canvas.saveLayer(Skia.Paint(), RECT)],
  ['drawPoints needs at least one point', (canvas) => canvas.drawPoints(PointMode.Points, [])],
  [
    'fromBytes copies the whole ArrayBuffer',
    () => Skia.Data.fromBytes(new Uint8Array(2).subarray(1)),
  ],
])('Skia in Jest throws "%s"', (expectedMessage, callSkia) => {
  const canvas = Skia.PictureRecorder().beginRecording(RECT);

  expect(() => callSkia(canvas)).toThrow(expectedMessage);
});
