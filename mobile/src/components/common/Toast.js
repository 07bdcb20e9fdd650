import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { selectToast, toastDismissed } from '../../store/toastSlice';
import { shadows } from '../../styles';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
// Clears the top bar, so that Back stays reachable.
const TOP_OFFSET = 60;

const TONES = {
  info: { icon: 'information-circle', color: 'primary', backgroundClass: 'bg-primaryTint' },
  success: { icon: 'checkmark-circle', color: 'success', backgroundClass: 'bg-successTint' },
  error: { icon: 'alert-circle', color: 'danger', backgroundClass: 'bg-dangerTint' },
};

export default function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.description].filter(Boolean).join('. '),
    );
    const duration = toast.description || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => dispatch(toastDismissed()), duration);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  const { icon, color, backgroundClass } = TONES[toast.tone];

  function runAction() {
    dispatch(toastDismissed());
    toast.action.onPress();
  }

  return (
    <View
      className="absolute w-11/12 max-w-md self-center"
      style={{ top: insets.top + TOP_OFFSET }}
    >
      <View
        role="alert"
        className={`flex-row items-center gap-3 rounded-card py-1 pl-4 pr-1 ${backgroundClass}`}
        style={shadows.floating}
      >
        <Icon name={icon} color={color} />
        <View className="flex-1 py-2">
          <AppText variant="label">{toast.title}</AppText>
          {toast.description ? <AppText variant="caption">{toast.description}</AppText> : null}
        </View>
        {toast.action ? (
          <Button label={toast.action.label} variant="text" onPress={runAction} />
        ) : (
          <IconButton
            icon="close"
            label="Dismiss message"
            color="textMuted"
            onPress={() => dispatch(toastDismissed())}
          />
        )}
      </View>
    </View>
  );
}
