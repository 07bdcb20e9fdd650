import { View } from 'react-native';

import { useDevice } from '../../context/ServicesContext';
import useShareActions from '../../hooks/useShareActions';
import useShareList from '../../hooks/useShareList';
import useToast from '../../hooks/useToast';
import { describeError } from '../../utils/errors';
import { formatBytes } from '../../utils/formatBytes';
import { formatPageCount } from '../../utils/projectLabels';
import {
  AppText,
  Button,
  CardSection,
  IconButton,
  ListRow,
  Notice,
  ProgressBar,
  Skeleton,
} from '../common';

function SharedBookRow({ share, onChange }) {
  const { links } = useDevice();
  const { runWithErrorToast } = useToast();
  const { requestStopSharing } = useShareActions();
  const { projectId, title, pageCount, sizeBytes, hasPasscode, webLink } = share;
  return (
    <View className="flex-row items-center border-t border-border">
      <View className="flex-1">
        <ListRow
          role="link"
          icon={hasPasscode ? 'lock-closed-outline' : 'book-outline'}
          label={title}
          description={`${formatPageCount(pageCount)} · ${formatBytes(sizeBytes)}`}
          onPress={() => runWithErrorToast(() => links.openUrl(webLink))}
        />
      </View>
      <IconButton
        icon="close-circle-outline"
        label={`Stop sharing ${title}`}
        color="danger"
        className="-mr-2"
        onPress={() => requestStopSharing(projectId, title).then(onChange)}
      />
    </View>
  );
}

function ShareList({ shareList: { shares, usedBytes, quotaBytes }, onChange }) {
  return (
    <>
      <View className="gap-2 pb-3 pt-2">
        <AppText variant="label">
          {`${formatBytes(usedBytes)} of ${formatBytes(quotaBytes)} used`}
        </AppText>
        <ProgressBar label="Drive space used" fraction={Math.min(1, usedBytes / quotaBytes)} />
        {shares.length === 0 && (
          <AppText variant="caption" color="textMuted">
            Nothing is shared. Open a flip book and tap Share.
          </AppText>
        )}
      </View>
      {shares.map((share) => (
        <SharedBookRow key={share.projectId} share={share} onChange={onChange} />
      ))}
    </>
  );
}

/** The signed-in account's shared books and quota. */
export default function SharedBooksSection() {
  const { shareList, error, reloadShares, retryLoading } = useShareList();
  return (
    <CardSection title="Shared books">
      {shareList && <ShareList shareList={shareList} onChange={reloadShares} />}
      {error && (
        <View className="gap-1 pt-2">
          <Notice tone="error" {...describeError(error)} />
          <Button label="Try again" variant="text" onPress={retryLoading} />
        </View>
      )}
      {!shareList && !error && <Skeleton className="my-2 h-16" />}
    </CardSection>
  );
}
