/**
 * One-tap text styles, in bundled fonts so that they work offline. `letterSpacing` and
 * `outlineWidth` are fractions of the font size. A style without a `color` takes a readable one.
 */
export const TEXT_STYLES = [
  { label: 'Plain', props: { fontFamily: 'Montserrat' } },
  { label: 'Headline', props: { fontFamily: 'Bebas Neue', letterSpacing: 0.03, lineHeight: 1 } },
  { label: 'Elegant', props: { fontFamily: 'Playfair Display', fontVariant: 'italic' } },
  {
    label: 'Spaced',
    props: { fontFamily: 'Montserrat', fontVariant: 'bold', letterSpacing: 0.25, lineHeight: 1.4 },
  },
  { label: 'Note', props: { fontFamily: 'Caveat', fontVariant: 'bold', lineHeight: 1 } },
  { label: 'Arch', props: { fontFamily: 'DM Serif Display', curve: 0.3, letterSpacing: 0.03 } },
  {
    label: 'Marker',
    props: {
      fontFamily: 'Montserrat',
      fontVariant: 'bold',
      color: '#1B1F24',
      highlightColor: '#FFE14D',
    },
  },
  {
    label: 'Label',
    props: { fontFamily: 'Special Elite', color: '#FFFFFF', highlightColor: '#1B1F24' },
  },
  {
    label: 'Bubble',
    props: {
      fontFamily: 'Fredoka',
      fontVariant: 'bold',
      color: '#FF4F93',
      outlineColor: '#FFFFFF',
      outlineWidth: 0.09,
      shadow: true,
    },
  },
  {
    label: 'Comic',
    props: {
      fontFamily: 'Montserrat',
      fontVariant: 'bold-italic',
      color: '#FFD60A',
      outlineColor: '#1B1F24',
      outlineWidth: 0.07,
    },
  },
  {
    label: 'Retro',
    props: {
      fontFamily: 'Pacifico',
      color: '#FFF4E0',
      outlineColor: '#D9480F',
      outlineWidth: 0.08,
      lineHeight: 1.4,
      shadow: true,
    },
  },
  {
    label: 'Sale',
    props: {
      fontFamily: 'Bebas Neue',
      color: '#FFFFFF',
      highlightColor: '#D62839',
      letterSpacing: 0.06,
    },
  },
];
