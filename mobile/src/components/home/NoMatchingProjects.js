import { useNavigation } from '@react-navigation/native';

import { PROJECT_TYPE_LABELS } from '../../constants/presets';
import { Button, EmptyState } from '../common';

export default function NoMatchingProjects({ type, query }) {
  const navigation = useNavigation();
  const typeName = type ? PROJECT_TYPE_LABELS[type].toLowerCase() : 'project';

  if (query) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message={`No ${typeName} has “${query}” in its title. Try another word.`}
      />
    );
  }
  return (
    <EmptyState
      icon="albums-outline"
      title={`No ${typeName}s yet`}
      message="The ones you make will show up here."
    >
      <Button
        label={`Make a ${typeName}`}
        variant="secondary"
        onPress={() => navigation.navigate('NewProject', { type })}
      />
    </EmptyState>
  );
}
