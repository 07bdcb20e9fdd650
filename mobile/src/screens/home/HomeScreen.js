import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBar, Screen } from '../../components/common';
import EmptyHome from '../../components/home/EmptyHome';
import HomeActions from '../../components/home/HomeActions';
import HomeHeader from '../../components/home/HomeHeader';
import HomeSkeleton from '../../components/home/HomeSkeleton';
import ProjectGrid from '../../components/home/ProjectGrid';
import ProjectMenu from '../../components/home/ProjectMenu';
import SaveFailureNotice from '../../components/home/SaveFailureNotice';
import { useDevice } from '../../context/ServicesContext';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { selectIsLibraryLoaded, selectProjectSummaries } from '../../store/librarySlice';

export default function HomeScreen() {
  const { haptics } = useDevice();
  const isLoaded = useSelector(selectIsLibraryLoaded);
  const summaries = useFocusedSelector(selectProjectSummaries);
  const [query, setQuery] = useState(null);
  const [menuSummary, setMenuSummary] = useState(null);
  const hasProjects = summaries.length > 0;

  // Deleting the last project ends the search, which would otherwise hide the next one.
  if (!hasProjects && query !== null) setQuery(null);

  function showMenu(summary) {
    Keyboard.dismiss();
    haptics.triggerLightImpact();
    setMenuSummary(summary);
  }

  return (
    <Screen>
      <View className="flex-1" aria-hidden={menuSummary !== null} collapsable={false}>
        <HomeHeader canSearch={hasProjects} query={query} onQueryChange={setQuery} />
        <OfflineBar />
        <SaveFailureNotice />
        <View className="flex-1">
          {!isLoaded && <HomeSkeleton />}
          {isLoaded && !hasProjects && <EmptyHome />}
          {isLoaded && hasProjects && (
            <ProjectGrid summaries={summaries} query={query} onShowMenu={showMenu} />
          )}
        </View>
        <HomeActions />
      </View>
      {menuSummary && <ProjectMenu summary={menuSummary} onClose={() => setMenuSummary(null)} />}
    </Screen>
  );
}
