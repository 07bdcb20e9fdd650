export const MAX_LAYERS_PER_PAGE = 100;
export const MAX_PAGES_PER_BOOK = 200;
export const MAX_TITLE_LENGTH = 60;
export const MAX_LAYER_NAME_LENGTH = 60;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_URL_LENGTH = 2000;
export const MAX_QR_TEXT_LENGTH = 500;
export const MAX_HISTORY_ENTRIES = 50;
export const MAX_PHOTO_SIDE = 4000;

export const PAGE_SIDE_RANGE = { min: 100, max: 4000 };
export const LAYER_SCALE_RANGE = { min: 0.05, max: 20 };
export const FONT_SIZE_RANGE = { min: 8, max: 400 };
export const BRUSH_SIZE_RANGE = { min: 1, max: 100 };
