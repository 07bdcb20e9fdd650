import { useState } from 'react';
import { View } from 'react-native';

import Button from './Button';
import Dialog from './Dialog';
import Input from './Input';

/** Asks for one non-empty line of text. Other props, such as `label`, go to the `Input`. */
export default function PromptDialog({
  title,
  message,
  initialValue = '',
  confirmLabel = 'Save',
  onResult,
  ...inputProps
}) {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const dismissDialog = () => onResult(null);

  function submitText() {
    if (trimmedText) onResult(trimmedText);
  }

  return (
    <Dialog title={title} message={message} onDismiss={dismissDialog}>
      <Input
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...inputProps}
      />
      <View className="mt-2 flex-row justify-end gap-2">
        <Button label="Cancel" variant="text" onPress={dismissDialog} />
        <Button label={confirmLabel} disabled={!trimmedText} onPress={submitText} />
      </View>
    </Dialog>
  );
}
