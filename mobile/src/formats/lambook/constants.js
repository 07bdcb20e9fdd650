import { MEGABYTE } from '../bytes';

export const FORMAT_VERSION = 1;
export const PROJECT_FILE_NAME = 'project.json';

export const MAX_ARCHIVE_BYTES = 512 * MEGABYTE;
export const MAX_EXPANDED_BYTES = 1024 * MEGABYTE;
export const MAX_PROJECT_JSON_BYTES = 64 * MEGABYTE;
export const MAX_ENTRY_COUNT = 25_000;
// The largest asset that the app stores, an incompressible 4000×4000 PNG, has 64 MB.
export const MAX_ASSET_BYTES = 100 * MEGABYTE;
export const MAX_ASSET_MEGAPIXELS = 64;
