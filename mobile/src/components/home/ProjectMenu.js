import { View } from 'react-native';

import useProjectActions from '../../hooks/useProjectActions';
import { formatProjectCaption } from '../../utils/projectLabels';
import { AppText, ListRow, Sheet } from '../common';

export default function ProjectMenu({ summary, onClose }) {
  const { requestDelete, requestDuplicate, requestRename } = useProjectActions();

  const closeAndRun = (runAction) => () => {
    onClose();
    runAction(summary);
  };

  return (
    <Sheet isModal title={summary.title} onClose={onClose}>
      <AppText variant="caption" color="textMuted">
        {`${formatProjectCaption(summary)} · ${summary.width} × ${summary.height} px`}
      </AppText>
      <View>
        <ListRow icon="pencil-outline" label="Rename" onPress={closeAndRun(requestRename)} />
        <ListRow icon="copy-outline" label="Duplicate" onPress={closeAndRun(requestDuplicate)} />
        <ListRow
          icon="trash-outline"
          label="Delete"
          color="danger"
          onPress={closeAndRun(requestDelete)}
        />
      </View>
    </Sheet>
  );
}
