import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText, IconCircle } from '../common';

// Keeps the field's error and the button under it above the keyboard.
const KEYBOARD_CLEARANCE = 110;

export default function SignInStep({ icon, title, message, children }) {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View className="w-full max-w-md gap-4 self-center px-4 pb-8 pt-2">
        <View className="items-center gap-2 pb-2">
          <IconCircle icon={icon} />
          <AppText variant="heading" role="heading" className="text-center">
            {title}
          </AppText>
          <AppText color="textMuted" className="w-full text-center">
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
