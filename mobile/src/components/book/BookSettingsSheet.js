import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import useProjectActions from '../../hooks/useProjectActions';
import { projectChanged } from '../../store/editorSlice';
import ColorPicker from '../color/ColorPicker';
import { AppText, Button, Icon, ListRow, Sheet, SwitchRow } from '../common';

export default function BookSettingsSheet({ project, onResize, onApplyBackground, onClose }) {
  const dispatch = useDispatch();
  const { requestRename } = useProjectActions();
  const [color, setColor] = useState(null);
  const [isApplying, setIsApplying] = useState(false);

  async function applyColor() {
    setIsApplying(true);
    await onApplyBackground({ type: 'solid', color });
    onClose();
  }

  return (
    <Sheet isModal title="Book settings" onClose={onClose}>
      <ListRow
        label="Rename"
        description={project.title}
        trailing={<Icon name="pencil-outline" color="textMuted" />}
        onPress={() => requestRename(project)}
      />
      <ListRow
        label="Resize"
        description={`${project.width} × ${project.height} px`}
        trailing={<Icon name="resize-outline" color="textMuted" />}
        onPress={onResize}
      />
      <SwitchRow
        label="Page numbers"
        description="At the bottom of every page but the cover."
        value={project.showPageNumbers}
        onChange={(showPageNumbers) => dispatch(projectChanged({ showPageNumbers }))}
      />
      <SwitchRow
        label="Read right to left"
        description="The spine is on the right, as in Arabic, Hebrew or manga."
        value={project.readingDirection === 'rtl'}
        onChange={(isOn) => dispatch(projectChanged({ readingDirection: isOn ? 'rtl' : 'ltr' }))}
      />
      <View className="mt-1 border-t border-border pt-4">
        <AppText>Background for all pages</AppText>
        <AppText variant="caption" color="textMuted">
          The cover keeps its own background.
        </AppText>
      </View>
      <ColorPicker
        label="Background for all pages"
        isLabelHidden
        value={color}
        onChange={setColor}
      />
      <Button
        label="Apply to all pages"
        variant="secondary"
        disabled={color === null}
        isLoading={isApplying}
        onPress={applyColor}
      />
    </Sheet>
  );
}
