import { hasChangedSinceShared } from '../../document/shareInfo';

const UPDATE_LABEL = 'Update shared book';

/**
 * Returns the upload that the book needs, as `{ label, notice? }`, or null when its link is current.
 *
 * @param {boolean} includesLayers The position of the "Let people edit their copy" switch.
 */
export function getPendingUpload(summary, includesLayers) {
  const { share } = summary;
  if (share?.status === 'failed') {
    const title = share.webLink ? 'The update failed' : 'Sharing failed';
    return { label: 'Retry', notice: { tone: 'error', title, description: share.error } };
  }
  if (!share?.webLink) return { label: 'Create link' };
  if (hasChangedSinceShared(summary)) {
    const description = 'Readers see the earlier version until you update it. The link stays.';
    return { label: UPDATE_LABEL, notice: { title: 'Changed since you shared it', description } };
  }
  return includesLayers === share.includesLayers ? null : { label: UPDATE_LABEL };
}
