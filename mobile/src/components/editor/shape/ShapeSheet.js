import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CHARCOAL } from '../../../constants/swatches';
import { getShortSide } from '../../../document/geometry';
import {
  getFillChanges,
  getShapeChanges,
  getStrokeChanges,
} from '../../../document/shapeFormatting';
import useLayerEditor from '../../../hooks/useLayerEditor';
import { selectOpenProject } from '../../../store/editorSlice';
import ColorPicker from '../../color/ColorPicker';
import { SheetTabs, SliderRow } from '../../common';
import ToolSheet from '../ToolSheet';
import ShapeGrid from './ShapeGrid';

// For an outline or a line, as a fraction of the page's short side.
const MAX_THICKNESS = 0.08;

const getMaxThickness = (project) => Math.round(getShortSide(project) * MAX_THICKNESS);

function FillTab({ project }) {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  return (
    <ColorPicker
      label="Fill color"
      isLabelHidden
      allowsNone
      value={layer.props.fill}
      onChange={(fill) => previewProps(getFillChanges(layer.props, fill, project))}
      onCommit={commitPreview}
    />
  );
}

function OutlineTab({ project }) {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  const { stroke, strokeWidth } = layer.props;
  return (
    <View>
      <SliderRow
        label="Outline width"
        value={strokeWidth}
        min={0}
        max={getMaxThickness(project)}
        onChange={(width) => previewProps({ strokeWidth: width, stroke: stroke ?? CHARCOAL })}
        onCommit={commitPreview}
      />
      <ColorPicker
        label="Outline color"
        isLabelHidden
        allowsNone
        value={strokeWidth > 0 ? stroke : null}
        onChange={(color) => previewProps(getStrokeChanges(layer.props, color, project))}
        onCommit={commitPreview}
      />
    </View>
  );
}

// The sliders are in page pixels, so their maximum spans the page at any layer scale.
function SizeTab({ project }) {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  const isLine = layer.props.shape === 'line';
  return (
    <View>
      <SliderRow
        label={isLine ? 'Length' : 'Width'}
        value={layer.props.w * layer.scale}
        min={1}
        max={project.width}
        onChange={(width) => previewProps({ w: width / layer.scale })}
        onCommit={commitPreview}
      />
      <SliderRow
        label={isLine ? 'Thickness' : 'Height'}
        value={layer.props.h * layer.scale}
        min={1}
        max={isLine ? getMaxThickness(project) : project.height}
        onChange={(height) => previewProps({ h: height / layer.scale })}
        onCommit={commitPreview}
      />
    </View>
  );
}

function ShapeTab({ project }) {
  const { layer, editProps } = useLayerEditor();
  return (
    <ShapeGrid
      selectedShape={layer.props.shape}
      onSelect={(shape) => editProps(getShapeChanges(layer.props, shape, project))}
    />
  );
}

const TABS = [
  { id: 'fill', label: 'Fill', Content: FillTab },
  { id: 'outline', label: 'Outline', Content: OutlineTab },
  { id: 'size', label: 'Size', Content: SizeTab },
  { id: 'shape', label: 'Shape', Content: ShapeTab },
];

export default function ShapeSheet() {
  const project = useSelector(selectOpenProject);
  const [tabId, setTabId] = useState('fill');
  const { Content } = TABS.find((tab) => tab.id === tabId);
  return (
    <ToolSheet title="Shape">
      <SheetTabs tabs={TABS} selectedId={tabId} className="-mx-4" onSelect={setTabId} />
      <View className="min-h-36">
        <Content project={project} />
      </View>
    </ToolSheet>
  );
}
