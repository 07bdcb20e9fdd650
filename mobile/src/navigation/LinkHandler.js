import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useDevice } from '../context/ServicesContext';
import useImportProject from '../hooks/useImportProject';
import useIncomingUrls from '../hooks/useIncomingUrls';
import useOpenWebLink from '../hooks/useOpenWebLink';
import useShowProject from '../hooks/useShowProject';
import { findProjectSummary } from '../store/libraryThunks';
import { parseLink } from './parseLink';

// On iOS, /var is a link to /private/var, and URIs come in both forms.
const removePrivatePrefix = (uri) => uri.replace('file:///private/', 'file:///');

/** iOS copies a file from another app into this app's Inbox, and never deletes the copy. */
function isInboxCopy(uri, { documentDirectory }) {
  const directoryUri = uri.slice(0, uri.lastIndexOf('/'));
  return removePrivatePrefix(directoryUri) === removePrivatePrefix(`${documentDirectory}/Inbox`);
}

/** Acts on the links and files that open the app. Render it after the navigator. */
export default function LinkHandler() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { fileSystem } = useDevice();
  const { importFile } = useImportProject();
  const openWebLink = useOpenWebLink();
  const showProject = useShowProject();

  async function openProjectLink({ projectId }) {
    const summary = await dispatch(findProjectSummary(projectId));
    if (summary) await showProject(summary);
    else navigation.navigate('ProjectNotFound');
  }

  async function openFileLink({ uri }) {
    await importFile(uri);
    if (isInboxCopy(uri, fileSystem)) await fileSystem.deleteFile(uri);
  }

  const handlersByType = { project: openProjectLink, file: openFileLink, share: openWebLink };

  useIncomingUrls(async (url) => {
    const link = parseLink(url);
    if (link) await handlersByType[link.type](link);
  });
  return null;
}
