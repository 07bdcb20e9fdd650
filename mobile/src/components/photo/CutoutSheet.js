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
  const { isOnline, isRemoved, startRemoval } = useBackgroundRemoval();

  const handleOpen = useEffectEvent(() => {
    if (isOnline && !isRemoved) startRemoval();
  });
  useEffect(() => handleOpen(), []);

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
