const INK = '#2F3440';
const CORAL = '#E2705F';
const BLUSH = '#F0B5AE';
const MUSTARD = '#E9B44C';
const SAGE = '#9DB79A';
const TEAL = '#6FAEB0';
const KRAFT = '#D5B68A';
const CREAM = '#FBF3E1';

// Each entry is `name: [width, height, default color]`. A stretchable decoration is drawn anew for
// its layer's proportions; any other is scaled.
export const DECORATION_CATEGORIES = [
  {
    id: 'tape',
    label: 'Tape',
    stretchableEntries: {
      'striped-tape': [320, 80, CORAL],
      'dotted-tape': [320, 80, MUSTARD],
      'gingham-tape': [320, 80, SAGE],
      'floral-tape': [320, 80, '#5F7FA6'],
      'heart-tape': [320, 80, BLUSH],
      'grid-tape': [320, 80, '#B7A6D6'],
      'wavy-tape': [320, 80, TEAL],
      'plain-tape': [320, 80, '#E8D8B4'],
    },
  },
  {
    id: 'notes',
    label: 'Notes',
    stretchableEntries: {
      'torn-note': [320, 260, CREAM],
      'torn-strip': [420, 110, KRAFT],
      'notebook-page': [280, 340, '#FFFDF6'],
      'graph-scrap': [300, 280, '#F3F7F4'],
      'sticky-note': [280, 280, '#FCE588'],
      'index-card': [360, 230, '#FFFBF0'],
    },
  },
  {
    id: 'labels',
    label: 'Labels',
    stretchableEntries: {
      'classic-label': [320, 160, CREAM],
      ticket: [320, 150, BLUSH],
      'luggage-tag': [320, 160, KRAFT],
      ribbon: [400, 110, CORAL],
      'label-strip': [360, 80, INK],
      'postage-stamp': [200, 240, TEAL],
    },
    fixedEntries: {
      'scalloped-seal': [240, 240, MUSTARD],
      'speech-bubble': [280, 220, '#FFFFFF'],
    },
  },
  {
    id: 'fasteners',
    label: 'Pins',
    fixedEntries: {
      'push-pin': [100, 120, '#D9483B'],
      thumbtack: [80, 80, '#D2A548'],
      'paper-clip': [60, 170, '#9AA3AD'],
      'binder-clip': [130, 160, INK],
      'photo-corner': [100, 100, INK],
      'lace-corner': [100, 100, '#C9A15A'],
      button: [110, 110, TEAL],
      'wax-seal': [170, 170, '#A5323A'],
    },
  },
  {
    id: 'doodles',
    label: 'Doodles',
    fixedEntries: {
      'heart-doodle': [200, 180, CORAL],
      'star-doodle': [200, 200, MUSTARD],
      sparkles: [200, 200, MUSTARD],
      'curved-arrow': [260, 140, INK],
      'looped-arrow': [300, 150, INK],
      underline: [340, 60, CORAL],
      'circle-doodle': [320, 200, CORAL],
      'sun-doodle': [220, 220, MUSTARD],
      rainbow: [260, 150, CORAL],
      'paper-plane': [300, 180, INK],
      postmark: [320, 170, '#3F4E6B'],
      bunting: [480, 140, CORAL],
      confetti: [260, 220, CORAL],
    },
  },
  {
    id: 'nature',
    label: 'Nature',
    fixedEntries: {
      'leaf-sprig': [140, 300, '#6F8F5A'],
      eucalyptus: [150, 320, '#7FA394'],
      fern: [160, 320, '#4F7A52'],
      daisy: [200, 200, '#FFFBF2'],
      lavender: [130, 320, '#8F7BC0'],
    },
  },
];

function listDecorations(entries = {}, fields) {
  return Object.entries(entries).map(([name, [width, height, color]]) => [
    `scrapbook/${name}`,
    { name, width, height, color, ...fields },
  ]);
}

/** `{ name, width, height, color, categoryId, isStretchable }` by `stickerId`. */
export const DECORATIONS = Object.fromEntries(
  DECORATION_CATEGORIES.flatMap(({ id: categoryId, stretchableEntries, fixedEntries }) => [
    ...listDecorations(stretchableEntries, { categoryId, isStretchable: true }),
    ...listDecorations(fixedEntries, { categoryId, isStretchable: false }),
  ]),
);
