import { useState } from 'react';
import { View } from 'react-native';

import { SWATCHES, WHITE } from '../../constants/swatches';
import { useColorSource } from '../../context/ColorSourceContext';
import { getReadableColor, normalizeColor } from '../../document/colors';
import useRecentItems from '../../hooks/useRecentItems';
import { AppText, Glyph, Icon, ScrollRow } from '../common';
import ColorSpectrum from './ColorSpectrum';
import HexField from './HexField';
import Swatch from './Swatch';

const MAX_GROUP_SIZE = 10;

function SwatchGroup({ label, colors, selectedColor, onSelect }) {
  if (colors.length === 0) return null;
  return (
    <View role="group" aria-label={label} className="flex-row items-center">
      <AppText variant="caption" color="textMuted" className="mr-1">
        {label}
      </AppText>
      {colors.slice(0, MAX_GROUP_SIZE).map((color) => (
        <Swatch
          key={color}
          label={color}
          color={color}
          isSelected={color === selectedColor}
          onPress={() => onSelect(color)}
        />
      ))}
    </View>
  );
}

function getIconColor(swatchColor) {
  if (!swatchColor) return 'text';
  return getReadableColor(swatchColor) === WHITE ? 'onStage' : 'onAccent';
}

/**
 * The app's color picker. It needs a container with 16 pt of side padding.
 *
 * @param {object} props
 * @param {(color: string | null) => void} props.onChange Runs at every step, with `#RRGGBB`, or
 *   with null for None.
 * @param {() => void} [props.onCommit] Runs once after each tap, drag or typed code.
 * @param {boolean} [props.isInitiallyExpanded] Starts with the spectrum and the hex field showing.
 * @param {{ name: string, color: string }[]} [props.palette]
 */
export default function ColorPicker({
  label,
  isLabelHidden = false,
  value,
  allowsNone = false,
  isInitiallyExpanded = false,
  palette = SWATCHES,
  onChange,
  onCommit,
}) {
  const colorSource = useColorSource();
  const [recentColors, rememberColor] = useRecentItems('colors');
  // Read once, so that the swatches do not move while the user tries them.
  const [pageColors] = useState(() => colorSource?.getPageColors() ?? []);
  const [isCustomOpen, setIsCustomOpen] = useState(isInitiallyExpanded);
  const selectedColor = value && normalizeColor(value);

  function changeColor(color) {
    rememberColor(color);
    onChange(color);
  }

  function commitColor(color) {
    changeColor(color);
    onCommit?.();
  }

  return (
    <View role="group" aria-label={label} className="gap-1">
      {!isLabelHidden && (
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      )}
      <ScrollRow>
        {allowsNone && (
          <Swatch label="None" isSelected={!value} onPress={() => commitColor(null)}>
            <Glyph name="none" size={36} color="danger" />
          </Swatch>
        )}
        <Swatch
          label="Custom color"
          color={selectedColor}
          aria-expanded={isCustomOpen}
          onPress={() => setIsCustomOpen(!isCustomOpen)}
        >
          <Icon
            name={isCustomOpen ? 'chevron-up' : 'color-palette-outline'}
            size={20}
            color={getIconColor(selectedColor)}
          />
        </Swatch>
        {colorSource && (
          <Swatch label="Eyedropper" onPress={() => colorSource.startEyedropper(commitColor)}>
            <Glyph name="eyedropper" size={20} />
          </Swatch>
        )}
        <View className="mx-1 h-6 w-px bg-border" />
        {palette.map(({ name, color }) => (
          <Swatch
            key={color}
            label={name}
            color={color}
            isSelected={color === selectedColor}
            onPress={() => commitColor(color)}
          />
        ))}
      </ScrollRow>
      {isCustomOpen && (
        <ColorSpectrum value={selectedColor ?? WHITE} onChange={changeColor} onCommit={commitColor}>
          <HexField value={selectedColor} onChange={changeColor} onCommit={onCommit} />
        </ColorSpectrum>
      )}
      <ScrollRow className="gap-3">
        <SwatchGroup
          label="On this page"
          colors={pageColors}
          selectedColor={selectedColor}
          onSelect={commitColor}
        />
        <SwatchGroup
          label="Recent"
          colors={recentColors}
          selectedColor={selectedColor}
          onSelect={commitColor}
        />
      </ScrollRow>
    </View>
  );
}
