import { Chip } from '../../common';

const MAX_LABEL_LENGTH = 24;
// In points. On a 320 pt screen, the start of the next chip stays in view.
const MAX_WIDTH = 256;

function truncateTitle(title) {
  const characters = [...title];
  if (characters.length <= MAX_LABEL_LENGTH) return title;
  return `${characters.slice(0, MAX_LABEL_LENGTH).join('').trimEnd()}…`;
}

export default function SharedBookChip({ title, ...chipProps }) {
  return (
    <Chip
      icon="book-outline"
      label={truncateTitle(title)}
      aria-label={title}
      style={{ maxWidth: MAX_WIDTH }}
      {...chipProps}
    />
  );
}
