// Reserved on Windows, Android or iOS, and the direction overrides that can disguise an extension.
const UNSAFE_CHARACTER_PATTERN = /[\x00-\x1f\x7f"*/:<>?\\|\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Returns a name that every file system accepts, with the letters of `title` in any script. */
export function createFileName(title, extension) {
  const stem = title
    .replace(LONE_SURROGATE_PATTERN, '')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Untitled'}.${extension}`;
}
