import { ActivityIndicator } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import Button from './Button';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';

/** Shows a spinner until `fraction` is known. */
export default function ProgressDialog({ title, message, fraction, isCancelling, onCancel }) {
  const colors = useThemeColors();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      {fraction === undefined ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
      <Button label="Cancel" variant="text" isLoading={isCancelling} onPress={onCancel} />
    </Dialog>
  );
}
