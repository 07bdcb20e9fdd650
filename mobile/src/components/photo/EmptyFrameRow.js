import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { MASKS } from '../../document/layerSchema';
import { createNewFrame } from '../../document/photoFrames';
import { insertNewLayers } from '../../store/layerThunks';
import { AppText, ScrollRow } from '../common';
import FrameTile from './FrameTile';

const FRAMES = [
  ...MASKS.map((mask) => ({ mask })),
  { border: 'instant', shadow: true },
  { border: 'stamp', shadow: true },
];

/** Adds an empty frame to the current page, which must have room for one more layer. */
export default function EmptyFrameRow({ onAdded }) {
  const dispatch = useDispatch();

  function addFrame(frameProps) {
    dispatch(insertNewLayers((page, project) => [createNewFrame(page, project, frameProps)]));
    onAdded();
  }

  return (
    <View role="group" aria-label="Empty frames" className="mt-1 gap-2">
      <AppText variant="caption" color="textMuted">
        Or add a frame to fill later
      </AppText>
      <ScrollRow className="gap-2">
        {FRAMES.map((frame) => (
          <FrameTile
            key={frame.mask ?? frame.border}
            mask={frame.mask}
            border={frame.border}
            onPress={() => addFrame(frame)}
          />
        ))}
      </ScrollRow>
    </View>
  );
}
