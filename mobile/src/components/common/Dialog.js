import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import useBackButton from '../../hooks/useBackButton';
import AppText from './AppText';

// An overlay instead of a native modal: iOS cannot present a picker or the share sheet while a
// modal is being dismissed.
export default function Dialog({ title, message, onDismiss, children }) {
  useBackButton(onDismiss);
  return (
    <View className="absolute inset-0 bg-scrim" aria-modal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-6 py-12"
        >
          <View
            role="alertdialog"
            aria-label={title}
            className="w-full max-w-sm gap-3 rounded-sheet bg-surface p-6 pb-4"
          >
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? <AppText color="textMuted">{message}</AppText> : null}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
