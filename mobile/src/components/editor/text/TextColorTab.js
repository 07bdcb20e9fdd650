import LayerColorPicker from '../LayerColorPicker';

export default function TextColorTab() {
  return <LayerColorPicker label="Text color" propName="color" isInitiallyExpanded />;
}
