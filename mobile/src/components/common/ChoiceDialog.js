import { View } from 'react-native';

import Button from './Button';
import Dialog from './Dialog';

/** @param {{ title, message?, options: { label, value, variant? }[], cancelLabel?, onResult }} props */
export default function ChoiceDialog({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
  onResult,
}) {
  const dismissDialog = () => onResult(null);
  return (
    <Dialog title={title} message={message} onDismiss={dismissDialog}>
      <View className="mt-2 gap-2">
        {options.map(({ label, value, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onResult(value)} />
        ))}
        <Button label={cancelLabel} variant="text" onPress={dismissDialog} />
      </View>
    </Dialog>
  );
}
