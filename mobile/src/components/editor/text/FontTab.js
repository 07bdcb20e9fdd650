import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../../../context/ServicesContext';
import { mergeLayerProps } from '../../../document/layerOperations';
import { findClosestVariant } from '../../../document/textFormatting';
import useAvailableFonts from '../../../hooks/useAvailableFonts';
import useIsOnline from '../../../hooks/useIsOnline';
import useLayerEditor from '../../../hooks/useLayerEditor';
import useRecentItems from '../../../hooks/useRecentItems';
import useToast from '../../../hooks/useToast';
import { listMissingFonts, loadFonts } from '../../../rendering';
import { selectOpenProject } from '../../../store/editorSlice';
import { OfflineBar, SheetMessage } from '../../common';
import CatalogFilter from '../CatalogFilter';
import { filterFonts, listFontCategories } from './fontCatalog';
import FontOption from './FontOption';

export default function FontTab() {
  const { renderer } = useServices();
  const project = useSelector(selectOpenProject);
  const { showToast } = useToast();
  const { layer, editProps } = useLayerEditor();
  const fonts = useAvailableFonts();
  const isOnline = useIsOnline();
  const [recentFamilies, rememberFamily] = useRecentItems('fonts');
  const [query, setQuery] = useState(null);
  const [categoryId, setCategoryId] = useState('all');
  const [loadingFamily, setLoadingFamily] = useState(null);

  async function selectFont({ family, variants }) {
    const fontVariant = findClosestVariant(layer.props.fontVariant, variants);
    const changes = { fontFamily: family, fontVariant };
    Keyboard.dismiss();
    editProps(changes);
    rememberFamily(family);

    // The renderer shares this download with the canvas.
    const layers = [mergeLayerProps(layer, changes)];
    const resources = renderer.getResources(project);
    setLoadingFamily(family);
    renderer.fonts.clearRetryDelays();
    await loadFonts(layers, resources);
    setLoadingFamily((latestFamily) => (latestFamily === family ? null : latestFamily));
    if (listMissingFonts(layers, resources).length === 0) return;
    showToast({
      tone: 'error',
      title: `${family} couldn’t be downloaded`,
      description: 'Check your connection, then tap it again.',
    });
  }

  return (
    <>
      <CatalogFilter
        searchLabel="Search fonts"
        query={query}
        onQueryChange={setQuery}
        categories={listFontCategories(fonts, recentFamilies)}
        categoryId={categoryId}
        onCategoryChange={setCategoryId}
      />
      <View className="flex-1">
        <FlashList
          // Each new result list starts at its top.
          key={`${categoryId}/${query}`}
          data={filterFonts(fonts, { categoryId, query, recentFamilies })}
          keyExtractor={(font) => font.family}
          numColumns={2}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<OfflineBar message="You’re offline. Connect for more fonts." />}
          ListEmptyComponent={
            query && isOnline ? (
              <SheetMessage>No fonts match. Try a style, like “serif”.</SheetMessage>
            ) : null
          }
          renderItem={({ item: font }) => (
            <View className="px-1">
              <FontOption
                family={font.family}
                isSelected={font.family === layer.props.fontFamily}
                isLoading={font.family === loadingFamily}
                onPress={() => selectFont(font)}
              />
            </View>
          )}
        />
      </View>
    </>
  );
}
