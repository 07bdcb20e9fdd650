import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';

import { hasChangedSinceShared } from '../../document/shareInfo';
import usePresentation from '../../hooks/usePresentation';
import useThemeColors from '../../hooks/useThemeColors';
import useToast from '../../hooks/useToast';
import { selectProjectSummary } from '../../store/librarySlice';
import { AppText, Icon, Touchable } from '../common';

const PILL_CLASSES = 'min-h-11 flex-row items-center gap-2 rounded-full';

function LiveStatus({ projectId, pageIndex, onStop }) {
  const colors = useThemeColors();
  const { showError } = useToast();
  const viewerCount = usePresentation({
    projectId,
    pageIndex,
    onError(error) {
      showError(error);
      onStop();
    },
  });
  const isConnected = viewerCount !== null;

  return (
    <View className={`${PILL_CLASSES} bg-accent pl-4`}>
      {isConnected ? (
        <Icon name="radio-outline" size={20} color="onAccent" />
      ) : (
        <ActivityIndicator color={colors.onAccent} />
      )}
      <AppText color="onAccent" aria-live="polite" className="shrink">
        {isConnected ? `Live · ${viewerCount} watching` : 'Connecting…'}
      </AppText>
      <Touchable label="Stop presenting" className="min-h-11 p-1" onPress={onStop}>
        <View className="grow justify-center rounded-full bg-stage px-4">
          <AppText variant="label" color="onStage">
            Stop
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

/** Present, and then the audience and Stop, on Preview's stage. Only a shared book has it. */
export default function PresentingBar({ projectId, pageIndex, isPresenting, onPresentingChange }) {
  const summary = useSelector((state) => selectProjectSummary(state, projectId));
  const isShared = Boolean(summary?.share?.webLink);
  if (!isShared && !isPresenting) return null;

  return (
    <View className="items-center gap-1 px-4">
      {isPresenting ? (
        <LiveStatus
          projectId={projectId}
          pageIndex={pageIndex}
          onStop={() => onPresentingChange(false)}
        />
      ) : (
        <Touchable
          label="Present"
          className={`${PILL_CLASSES} border border-textMuted px-4`}
          onPress={() => onPresentingChange(true)}
        >
          <Icon name="radio-outline" size={20} color="onStage" />
          <AppText variant="label" color="onStage">
            Present
          </AppText>
        </Touchable>
      )}
      {isPresenting && isShared && hasChangedSinceShared(summary) && (
        <AppText variant="caption" color="onStage" className="text-center">
          Readers have an older version. Update it in Share.
        </AppText>
      )}
    </View>
  );
}
