/** Page sizes in pixels. `paperSize` is the printed size in PDF points; those presets are 300 dpi. */
export const PAGE_PRESETS = [
  { id: 'square', label: 'Square', width: 1080, height: 1080 },
  { id: 'portrait', label: 'Portrait', width: 1080, height: 1350 },
  { id: 'landscape', label: 'Landscape', width: 1920, height: 1080 },
  { id: 'story', label: 'Story', width: 1080, height: 1920 },
  {
    id: 'a4',
    label: 'A4',
    width: 2480,
    height: 3508,
    paperSize: { width: 595.28, height: 841.89 },
  },
  {
    id: 'letter',
    label: 'US Letter',
    width: 2550,
    height: 3300,
    paperSize: { width: 612, height: 792 },
  },
];

export const PROJECT_TYPE_LABELS = { poster: 'Poster', scrapbook: 'Scrapbook', book: 'Flip book' };
