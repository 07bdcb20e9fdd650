import { useNetInfo } from '@react-native-community/netinfo';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { useEditor } from '../../context/EditorContext';
import useBackgroundRemoval from '../../hooks/useBackgroundRemoval';
import { Button } from '../common';
import ToolSheet from '../editor/ToolSheet';
import OutlineControls from './OutlineControls';
import { openImageEditor } from './photoCommands';
import RemoveBackgroundButton from './RemoveBackgroundButton';

/** Removes the background as it opens, and shows the result on the page. */
export default function CutoutSheet() {
  const { runCommand } = useEditor();
  const { isRemoved, startRemoval } = useBackgroundRemoval();
  // Null in the first render, even when the phone is offline.
  const { isConnected } = useNetInfo();
  const isConnectionKnown = isConnected !== null;

  const handleOpen = useEffectEvent(() => {
    if (isConnected && !isRemoved) startRemoval();
  });
  useEffect(() => {
    if (isConnectionKnown) handleOpen();
  }, [isConnectionKnown]);

  function openBrush() {
    runCommand({ run: (editor) => openImageEditor(editor, { toolId: 'brush' }) });
  }

  return (
    <ToolSheet title="Cut-out">
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="grow">
          <RemoveBackgroundButton />
        </View>
        <Button
          label={isRemoved ? 'Touch up' : 'Erase by hand'}
          icon="brush-outline"
          variant="secondary"
          className="grow"
          onPress={openBrush}
        />
      </View>
      <OutlineControls />
    </ToolSheet>
  );
}
