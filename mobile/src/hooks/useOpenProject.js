import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsProjectOpen } from '../store/editorSlice';
import { openProject, releaseProject, retainProject } from '../store/openProjectThunks';
import { reportError } from '../store/toastSlice';

function getStatus(isOpen, error) {
  if (isOpen) return 'ready';
  if (!error) return 'loading';
  return error.code === 'project_not_found' ? 'missing' : 'failed';
}

/**
 * Keeps a project in the editor state while the screen is mounted. Screens of the same project share
 * it, and it is saved whenever one of them unmounts.
 *
 * @returns {{ status: 'loading' | 'ready' | 'missing' | 'failed', error?: Error, retry: Function }}
 */
export default function useOpenProject(projectId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOpen = useSelector((state) => selectIsProjectOpen(state, projectId));
  const [failure, setFailure] = useState(null);
  const error = failure?.projectId === projectId ? failure.error : undefined;

  useEffect(() => {
    dispatch(retainProject(projectId));
    return () => {
      dispatch(releaseProject(projectId)).catch((saveError) => dispatch(reportError(saveError)));
    };
  }, [dispatch, projectId]);

  // Only the focused screen opens its project: one project is open at a time, and the stack can
  // hold screens of another.
  useEffect(() => {
    if (!isFocused || isOpen || error) return;
    dispatch(openProject(projectId)).catch((openError) =>
      setFailure({ projectId, error: openError }),
    );
  }, [dispatch, error, isFocused, isOpen, projectId]);

  return { status: getStatus(isOpen, error), error, retry: () => setFailure(null) };
}
