import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSaveFailure } from '../../store/saveFailureSlice';
import { Notice } from '../common';

/** Stays until the changes that the user left unsaved have been written. */
export default function SaveFailureNotice() {
  const failure = useSelector(selectSaveFailure);
  if (!failure) return null;
  return (
    <View className="px-4 py-2">
      <Notice tone="error" {...failure} />
    </View>
  );
}
