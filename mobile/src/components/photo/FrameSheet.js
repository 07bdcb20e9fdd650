import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useEditor } from '../../context/EditorContext';
import { updateFrameProps } from '../../document/collageEdits';
import { getBackgroundColor } from '../../document/colors';
import { getBorderChanges, getMaskChanges } from '../../document/frameFormatting';
import { BORDERS, MASKS } from '../../document/layerSchema';
import { hasPhoto } from '../../document/photoFrames';
import useLayerEditor from '../../hooks/useLayerEditor';
import { selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { editPage } from '../../store/editThunks';
import { AppText, Button, SheetTabs } from '../common';
import LayerColorPicker from '../editor/LayerColorPicker';
import PhotoSourceButtons from '../editor/PhotoSourceButtons';
import ToolSheet from '../editor/ToolSheet';
import FrameLengthSlider from './FrameLengthSlider';
import FrameTile from './FrameTile';
import OutlineControls from './OutlineControls';
import { openImageEditor, pickFramePhotos } from './photoCommands';

const selectPageColor = (state) =>
  getBackgroundColor(selectCurrentPage(state), selectOpenProject(state));

function useFrameEditor() {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const { layer } = useLayerEditor();
  const editFrame = (changes) =>
    dispatch(editPage((page) => updateFrameProps(page, project, layer.id, changes)));
  return { props: layer.props, editFrame };
}

function ShapeTab({ initialBox }) {
  const { props, editFrame } = useFrameEditor();
  return (
    <>
      <View className="flex-row flex-wrap gap-y-1 pt-1">
        {MASKS.map((mask) => (
          <FrameTile
            key={mask}
            className="w-1/4 items-center gap-1"
            photo={props}
            mask={mask}
            isSelected={mask === props.mask}
            onPress={() => editFrame(getMaskChanges(props, mask, initialBox))}
          />
        ))}
      </View>
      {props.mask === 'rounded' && <FrameLengthSlider label="Corners" propName="cornerRadius" />}
    </>
  );
}

function BorderTab() {
  const { props, editFrame } = useFrameEditor();
  const pageColor = useSelector(selectPageColor);
  return (
    <>
      <View className="flex-row flex-wrap gap-y-1 pt-1">
        {BORDERS.map((border) => (
          <FrameTile
            key={border}
            className="w-1/4 items-center gap-1"
            photo={props}
            border={border}
            isSelected={border === props.border}
            onPress={() => editFrame(getBorderChanges(props, border, pageColor))}
          />
        ))}
      </View>
      {props.border !== 'none' && (
        <>
          <FrameLengthSlider label="Border width" propName="borderWidth" />
          <LayerColorPicker label="Border color" propName="borderColor" />
        </>
      )}
    </>
  );
}

function PhotoTab() {
  const { layer } = useLayerEditor();
  const { runCommand } = useEditor();
  const openCrop = (editor) => openImageEditor(editor, { keepsFrame: true });
  return (
    <View className="gap-1 pt-1">
      {hasPhoto(layer) && (
        <Button
          label="Move and zoom"
          icon="move-outline"
          variant="secondary"
          className="mb-1"
          onPress={() => runCommand({ run: openCrop })}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {hasPhoto(layer) ? 'Replace the photo' : 'Add a photo'}
      </AppText>
      <PhotoSourceButtons
        onSelect={(source) => runCommand({ run: (editor) => pickFramePhotos(editor, source) })}
      />
    </View>
  );
}

const TABS = [
  { id: 'shape', label: 'Shape', Content: ShapeTab },
  { id: 'border', label: 'Border', Content: BorderTab },
  { id: 'effects', label: 'Effects', Content: OutlineControls },
  { id: 'photo', label: 'Photo', Content: PhotoTab },
];

function TabContent({ tabId, layer }) {
  // Trying a circle and then a rectangle brings this size back.
  const [initialBox] = useState({ w: layer.props.w, h: layer.props.h });
  const { Content } = TABS.find((tab) => tab.id === tabId);
  return <Content initialBox={initialBox} />;
}

export default function FrameSheet() {
  const { layer } = useLayerEditor();
  const [tabId, setTabId] = useState('shape');
  return (
    <ToolSheet title="Frame">
      <SheetTabs tabs={TABS} selectedId={tabId} className="-mx-4" onSelect={setTabId} />
      <View className="min-h-[228px]">
        <TabContent key={layer.id} tabId={tabId} layer={layer} />
      </View>
    </ToolSheet>
  );
}
