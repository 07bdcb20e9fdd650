import { Button, EmptyState, Screen, TopBar } from '../../components/common';

export default function ProjectNotFoundScreen({ navigation }) {
  return (
    <Screen>
      <TopBar />
      <EmptyState
        icon="search-outline"
        title="Project not found"
        message="It may have been deleted, or it’s on another phone. To bring it here, export it there as a Project file and import that."
      >
        <Button label="Home" icon="home-outline" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Screen>
  );
}
