import { getManifestUrl } from './shareUrls.js';

const RETRY_DELAY_MS = 3000;
const ACCESS_LOST_STATUSES = [403, 404];

/** Calls `onManifest` when the book is shared again, and leaves a book that is no longer open. */
export function bindShareUpdates({ book, shareEvents, onManifest }) {
  let announcedVersion = book.manifest.version;
  let latestRequestId = 0;
  let retryTimer;

  // The server answers with the passcode page or the page for a missing link.
  const reloadViewer = () => location.reload();

  async function fetchManifest() {
    const response = await fetch(getManifestUrl(), { cache: 'no-store' });
    if (ACCESS_LOST_STATUSES.includes(response.status)) reloadViewer();
    return response.ok ? response.json() : null;
  }

  async function refreshManifest() {
    clearTimeout(retryTimer);
    latestRequestId += 1;
    const requestId = latestRequestId;
    const manifest = await fetchManifest().catch(() => null);
    if (requestId !== latestRequestId) return;
    if (manifest && manifest.version !== book.manifest.version) onManifest(manifest);
    if (!manifest && announcedVersion !== book.manifest.version) {
      retryTimer = setTimeout(refreshManifest, RETRY_DELAY_MS);
    }
  }

  function handleVersion({ detail }) {
    announcedVersion = detail.version;
    if (announcedVersion !== book.manifest.version) refreshManifest();
  }

  shareEvents.addEventListener('state', handleVersion);
  shareEvents.addEventListener('updated', handleVersion);
  shareEvents.addEventListener('removed', reloadViewer);
  shareEvents.addEventListener('locked', reloadViewer);
  // On a network that blocks WebSockets, a failed page is the only sign of a change.
  book.element.addEventListener('imagesettle', ({ target }) => {
    if (target.dataset.status === 'failed') refreshManifest();
  });
}
