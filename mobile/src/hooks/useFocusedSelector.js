import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const isAlwaysEqual = () => true;

/** A `useSelector` that keeps its last value while another screen covers this one. */
export default function useFocusedSelector(selector) {
  return useSelector(selector, useIsFocused() ? Object.is : isAlwaysEqual);
}
