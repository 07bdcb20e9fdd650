import { Canvas, Picture } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';

import usePictureDisposal from '../../hooks/usePictureDisposal';

/** Fills its parent with the SkPicture in the shared value `picture`, and disposes replaced ones. */
export default function PictureCanvas({ picture }) {
  usePictureDisposal(picture);

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}
