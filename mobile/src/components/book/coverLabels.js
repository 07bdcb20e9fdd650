export const COVER_STYLE_LABELS = { hard: 'Hard cover', soft: 'Soft cover' };
