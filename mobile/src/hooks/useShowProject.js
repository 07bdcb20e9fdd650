import { CommonActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { saveOpenProject } from '../store/openProjectThunks';
import { getProjectRoute } from '../utils/projectRoutes';

function createResetAction({ routes: [homeRoute, ...otherRoutes] }, route) {
  // A route that keeps its key stays mounted, and so keeps its undo history.
  const mountedRoute = otherRoutes.find(
    ({ name, params }) => name === route.name && params.projectId === route.params.projectId,
  );
  return CommonActions.reset({ index: 1, routes: [homeRoute, mountedRoute ?? route] });
}

/**
 * Returns a function that takes a project's summary and leaves only Home under that project's
 * screen. It saves the open project first, and rejects without navigating if that fails.
 */
export default function useShowProject() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async function showProject(summary) {
    await dispatch(saveOpenProject());
    navigation.dispatch((state) => createResetAction(state, getProjectRoute(summary)));
  };
}
