import { useDispatch, useSelector } from 'react-redux';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { formatServerUrl } from '../../document/links';
import useToast from '../../hooks/useToast';
import { changeServer } from '../../store/accountThunks';
import { selectSettings } from '../../store/settingsSlice';
import { UserFacingError } from '../../utils/errors';
import { formatErrorText } from '../../utils/errorText';
import { Icon, ListRow } from '../common';

const DISCONNECT_WARNING = 'Changing the server disconnects your drive account.';

export default function ServerRow() {
  const dispatch = useDispatch();
  const { defaultUrl } = useServices().serverConfig;
  const { confirmAction, promptText, runWithProgress } = useDialog();
  const { runWithErrorToast } = useToast();
  const customServerUrl = useSelector((state) => selectSettings(state).customServerUrl);
  const serverAddress = formatServerUrl(customServerUrl ?? defaultUrl ?? '');

  async function requestAddress(initialValue, errorText) {
    const address = await promptText({
      title: 'Server',
      message: `A school or team can run its own. ${DISCONNECT_WARNING}`,
      label: 'Server address',
      placeholder: 'books.example.com',
      initialValue,
      error: errorText,
      autoCapitalize: 'none',
      autoCorrect: false,
      inputMode: 'url',
    });
    if (!address) return;
    try {
      await runWithProgress('Checking the server', (taskOptions) =>
        dispatch(changeServer(address, taskOptions)),
      );
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      await requestAddress(address, formatErrorText(error));
    }
  }

  async function requestDefaultServer() {
    const isConfirmed = await confirmAction({
      title: 'Use the default server?',
      message: DISCONNECT_WARNING,
      confirmLabel: 'Change server',
    });
    if (isConfirmed) await dispatch(changeServer(null));
  }

  return (
    <>
      <ListRow
        icon="server-outline"
        label="Server"
        description={serverAddress || 'Not set'}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        onPress={() => runWithErrorToast(() => requestAddress(serverAddress))}
      />
      {Boolean(customServerUrl && defaultUrl) && (
        <ListRow
          icon="arrow-undo-outline"
          label="Use the default server"
          onPress={() => runWithErrorToast(requestDefaultServer)}
        />
      )}
    </>
  );
}
