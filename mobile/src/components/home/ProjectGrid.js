import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { PROJECT_TYPE_LABELS } from '../../constants/presets';
import useGridLayout, { GRID_PADDING } from '../../hooks/useGridLayout';
import { getProjectRoute } from '../../utils/projectRoutes';
import { matchesQuery } from '../../utils/textSearch';
import { AppText, ChipRow } from '../common';
import NoMatchingProjects from './NoMatchingProjects';
import ProjectCard from './ProjectCard';
import RecentProjects from './RecentProjects';

const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(PROJECT_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];

/** The Recent row, the type filter and every project. `query` is null unless the user is searching. */
export default function ProjectGrid({ summaries, query, onShowMenu }) {
  const navigation = useNavigation();
  const { columnCount, cardWidth } = useGridLayout();
  const [type, setType] = useState(null);
  const isSearching = query !== null;

  const matchingSummaries = useMemo(
    () =>
      summaries
        .filter((summary) => !type || summary.type === type)
        .filter((summary) => !query || matchesQuery(summary.title, query)),
    [query, summaries, type],
  );

  function openProject(summary) {
    const { name, params } = getProjectRoute(summary);
    navigation.navigate(name, params);
  }

  const header = (
    <View className="py-2" style={{ marginHorizontal: -GRID_PADDING }}>
      {!isSearching && <RecentProjects onOpen={openProject} onShowMenu={onShowMenu} />}
      <View className="mb-1 flex-row items-baseline gap-2 px-4">
        <AppText variant="heading" role="heading">
          {query ? 'Results' : 'All projects'}
        </AppText>
        <AppText color="textMuted">{matchingSummaries.length}</AppText>
      </View>
      <ChipRow options={TYPE_OPTIONS} value={type} onChange={setType} />
    </View>
  );

  const renderCard = ({ item }) => (
    <View className="items-center pb-5">
      <ProjectCard summary={item} width={cardWidth} onOpen={openProject} onShowMenu={onShowMenu} />
    </View>
  );

  return (
    <FlashList
      // Opening or closing the search returns to the top.
      key={String(isSearching)}
      data={matchingSummaries}
      numColumns={columnCount}
      keyExtractor={(summary) => summary.id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatchingProjects type={type} query={query?.trim()} />}
      // The project that was edited last moves to the top, and must be visible there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING }}
    />
  );
}
