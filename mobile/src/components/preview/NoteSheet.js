import { useSelector } from 'react-redux';

import { selectPageIds } from '../../store/editorSlice';
import { AppText, ListRow, Sheet } from '../common';
import { formatLinkTarget } from './viewAreas';

/** Shows a layer's note, and its link if it has both. */
export default function NoteSheet({ layer, onOpenLink, onClose }) {
  const pageIds = useSelector(selectPageIds);

  function openLink() {
    onClose();
    onOpenLink(layer.link);
  }

  return (
    <Sheet isModal title="Note" onClose={onClose}>
      <AppText selectable className="pb-2">
        {layer.note}
      </AppText>
      {layer.link && (
        <ListRow
          icon="link-outline"
          color="primary"
          label="Open link"
          description={formatLinkTarget(layer.link, pageIds)}
          onPress={openLink}
        />
      )}
    </Sheet>
  );
}
