import { Skia } from '@shopify/react-native-skia';

import { renderImage } from '../../src/rendering';

/** Returns a function that counts the undisposed results of a method of `sample`'s class. */
export function trackLiveObjects(sample, methodName) {
  const spy = jest.spyOn(Object.getPrototypeOf(sample), methodName);
  return () => spy.mock.results.filter(({ value }) => !value.ref.isDeleted()).length;
}

export function trackLiveImages() {
  const image = renderImage({ width: 1, height: 1 }, () => {});
  const counters = [
    trackLiveObjects(Skia.Image, 'MakeImageFromEncoded'),
    trackLiveObjects(image, 'makeNonTextureImage'),
    trackLiveObjects(Skia.Surface.Make(1, 1), 'makeImageSnapshot'),
  ];
  return () => counters.reduce((sum, countObjects) => sum + countObjects(), 0);
}
