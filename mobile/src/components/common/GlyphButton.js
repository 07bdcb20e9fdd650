import Glyph from './Glyph';
import Touchable from './Touchable';

/** An `IconButton` that shows a `Glyph`. */
export default function GlyphButton({ glyph, isSelected, ...touchableProps }) {
  return (
    <Touchable
      aria-selected={isSelected}
      className={`h-11 w-11 items-center justify-center rounded-full ${isSelected ? 'bg-primaryTint' : ''}`}
      {...touchableProps}
    >
      <Glyph name={glyph} color={isSelected ? 'primary' : 'text'} />
    </Touchable>
  );
}
