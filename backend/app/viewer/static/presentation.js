import { getElement } from './dom.js';
import { showToast } from './toast.js';

// A presenter who returns within this time, as after a dropped connection, resumes the presentation.
const RESUME_TIMEOUT_MS = 60_000;

/** Follows a live presenter. Returns the function that reopens the presenter's page. */
export function bindPresentation({ turner, shareEvents }) {
  const banner = getElement('live-banner');
  const button = getElement('live-toggle');
  /** Null when nobody presents. */
  let presenterPageIndex = null;
  let isFollowing = true;
  let isConnected = true;
  let endTimeMs = -Infinity;

  function formatStatus() {
    if (!isConnected) return 'Reconnecting…';
    if (isFollowing) return 'Following the presenter';
    return `Presenter is on ${presenterPageIndex === 0 ? 'the cover' : `page ${presenterPageIndex}`}`;
  }

  function renderBanner() {
    banner.hidden = presenterPageIndex === null;
    document.body.classList.toggle('is-live', !banner.hidden);
    banner.classList.toggle('is-disconnected', !isConnected);
    getElement('live-status').textContent = banner.hidden ? '' : formatStatus();
    button.textContent = isFollowing ? 'Leave' : 'Rejoin';
  }

  function syncWithPresenter(options) {
    renderBanner();
    if (isFollowing && presenterPageIndex !== null) turner.showPage(presenterPageIndex, options);
  }

  function setPresenterPage(pageIndex) {
    const wasPresenting = presenterPageIndex !== null;
    if (wasPresenting && pageIndex === null) {
      endTimeMs = Date.now();
      showToast('The presentation has ended');
    }
    if (!wasPresenting && Date.now() - endTimeMs > RESUME_TIMEOUT_MS) isFollowing = true;
    presenterPageIndex = pageIndex;
    syncWithPresenter({ isAnimated: wasPresenting });
  }

  shareEvents.addEventListener('state', ({ detail }) => {
    isConnected = true;
    setPresenterPage(detail.presentation?.pageIndex ?? null);
  });
  shareEvents.addEventListener('page', ({ detail }) => setPresenterPage(detail.pageIndex));
  shareEvents.addEventListener('presentation-ended', () => setPresenterPage(null));
  shareEvents.addEventListener('disconnected', () => {
    isConnected = false;
    renderBanner();
  });
  turner.addEventListener('navigate', () => {
    if (presenterPageIndex === null) return;
    isFollowing = false;
    renderBanner();
  });
  button.addEventListener('click', () => {
    isFollowing = !isFollowing;
    syncWithPresenter();
  });
  return syncWithPresenter;
}
