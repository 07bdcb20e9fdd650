import { useNetInfo } from '@react-native-community/netinfo';

/** An unknown state counts as online: the request itself then reports any failure. */
export default function useIsOnline() {
  return useNetInfo().isConnected !== false;
}
