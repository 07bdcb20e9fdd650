import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, BottomBar, Icon, Screen, ToolButton } from '../common';
import OutlineControls from '../photo/OutlineControls';
import RemoveBackgroundButton from '../photo/RemoveBackgroundButton';
import AdjustControls from './AdjustControls';
import BrushControls from './BrushControls';
import BrushStage from './BrushStage';
import CropControls from './CropControls';
import { FRAME_MODE, FREE_MODE, resolveCropMode } from './cropModes';
import CropStage from './CropStage';
import FilterControls from './FilterControls';
import ImageEditorTopBar from './ImageEditorTopBar';
import PreviewStage from './PreviewStage';
import { MIN_STAGE_SIDE } from './stageViewport';

const TOOLS = {
  crop: { label: 'Crop', icon: 'crop-outline', Stage: CropStage, Controls: CropControls },
  filters: { label: 'Filters', icon: 'color-filter-outline', Controls: FilterControls },
  adjust: { label: 'Adjust', icon: 'options-outline', Controls: AdjustControls },
  brush: { label: 'Erase', icon: 'brush-outline', Stage: BrushStage, Controls: BrushControls },
  effects: { label: 'Effects', icon: 'color-wand-outline', Controls: OutlineControls },
};

const INITIAL_BRUSH_SETTINGS = { brushTool: 'erase', brushSize: 32, isSizingBrush: false };

function BackgroundRow({ isRemoved }) {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-1 pt-2">
      {isRemoved && (
        <>
          <Icon name="checkmark-circle" size={20} color="success" />
          <AppText variant="caption" className="flex-1">
            Background removed
          </AppText>
        </>
      )}
      <View className={isRemoved ? 'grow-0' : 'flex-1'}>
        <RemoveBackgroundButton />
      </View>
    </View>
  );
}

/** In landscape, a bar under the photo would leave it no height. */
function SideBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-1/2 max-w-[390px] rounded-tl-card bg-surface pt-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {children}
    </View>
  );
}

/** Edits the selected photo `layer`. Each change goes to the store at once, so it is autosaved. */
export default function ImageEditor({ layer, initialToolId = 'crop', isFrameInitiallyKept }) {
  const [toolId, setToolId] = useState(initialToolId);
  const [area, setArea] = useState(null);
  const [chosenSettings, setChosenSettings] = useState({
    ...INITIAL_BRUSH_SETTINGS,
    cropMode: isFrameInitiallyKept ? FRAME_MODE : FREE_MODE,
  });
  const cropMode = resolveCropMode(chosenSettings.cropMode, layer.props);
  const settings = { ...chosenSettings, cropMode };
  const { Stage = PreviewStage, Controls } = TOOLS[toolId];
  const windowSize = useWindowDimensions();
  const isLandscape = windowSize.width > windowSize.height;
  const ControlBar = isLandscape ? SideBar : BottomBar;

  function changeSettings(changes) {
    setChosenSettings((previous) => ({ ...previous, ...changes }));
  }

  function handleStageLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (Math.min(width, height) >= MIN_STAGE_SIDE) setArea({ width, height });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen className="bg-canvasBackdrop">
        <ImageEditorTopBar />
        <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
          <View
            role="group"
            aria-label="Photo"
            className="flex-1 overflow-hidden"
            onLayout={handleStageLayout}
          >
            {area && <Stage layer={layer} area={area} settings={settings} />}
          </View>
          <ControlBar>
            <BackgroundRow isRemoved={layer.props.bgRemoved} />
            {/* One height for all tools, so that the photo stays in position. */}
            <View className={isLandscape ? 'flex-1' : 'h-[152px]'}>
              <ScrollView
                key={toolId}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="px-4"
              >
                <Controls settings={settings} onSettingsChange={changeSettings} />
              </ScrollView>
            </View>
            <View
              role="toolbar"
              aria-label="Photo tools"
              className="flex-row border-t border-border px-1 py-1"
            >
              {Object.entries(TOOLS).map(([id, { label, icon }]) => (
                <ToolButton
                  key={id}
                  label={label}
                  icon={icon}
                  isSelected={id === toolId}
                  className="grow"
                  onPress={() => setToolId(id)}
                />
              ))}
            </View>
          </ControlBar>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
