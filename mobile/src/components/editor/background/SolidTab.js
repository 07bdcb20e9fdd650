import ColorPicker from '../../color/ColorPicker';

export default function SolidTab({ background, onPreview, onCommit }) {
  return (
    <ColorPicker
      label="Background color"
      isLabelHidden
      isInitiallyExpanded
      value={background.color}
      onChange={(color) => onPreview({ type: 'solid', color })}
      onCommit={onCommit}
    />
  );
}
