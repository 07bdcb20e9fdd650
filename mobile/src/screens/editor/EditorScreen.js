import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Screen, TopBar } from '../../components/common';
import Editor from '../../components/editor/Editor';
import OpenProjectGate from '../../components/projects/OpenProjectGate';
import useToast from '../../hooks/useToast';
import { openPage } from '../../store/openProjectThunks';

/** Mounts the children once `pageId` is the current page; with no `pageId`, at once. */
function OpenPageGate({ pageId, children }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showError } = useToast();
  const [isOpen, setIsOpen] = useState(!pageId);

  useEffect(() => {
    if (!pageId) return;
    dispatch(openPage(pageId)).then(
      () => setIsOpen(true),
      (error) => {
        showError(error);
        navigation.goBack();
      },
    );
  }, [dispatch, navigation, pageId, showError]);

  if (isOpen) return children;
  return (
    <Screen className="bg-canvasBackdrop">
      <TopBar />
    </Screen>
  );
}

export default function EditorScreen({ route }) {
  const { projectId, pageId } = route.params;
  return (
    <OpenProjectGate projectId={projectId}>
      <OpenPageGate key={pageId} pageId={pageId}>
        <Editor />
      </OpenPageGate>
    </OpenProjectGate>
  );
}
