import { View } from 'react-native';

import useOpenProject from '../../hooks/useOpenProject';
import { describeError } from '../../utils/errors';
import { Button, EmptyState, Screen, Skeleton, TopBar } from '../common';

/** Opens a project, and mounts the children only while it is in the editor state. */
export default function OpenProjectGate({ projectId, children }) {
  const { status, error, retry } = useOpenProject(projectId);
  if (status === 'ready') return children;

  const { title, description } = describeError(error);
  return (
    <Screen>
      <TopBar />
      {status === 'loading' ? (
        <View
          role="progressbar"
          aria-label="Opening"
          className="flex-1 items-center justify-center"
        >
          <Skeleton className="h-64 w-52" />
        </View>
      ) : (
        <EmptyState icon="alert-circle-outline" title={title} message={description}>
          {status === 'failed' && <Button label="Try again" onPress={retry} />}
        </EmptyState>
      )}
    </Screen>
  );
}
