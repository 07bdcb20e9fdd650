import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { createLayer } from '../../../document/factories';
import { createNewSticker } from '../../../document/newLayers';
import { STICKER_CATEGORIES } from '../../../generated/stickers';
import useRecentItems from '../../../hooks/useRecentItems';
import useSideSheetWidth from '../../../hooks/useSideSheetWidth';
import useToast from '../../../hooks/useToast';
import { selectOpenProject } from '../../../store/editorSlice';
import { insertNewLayers } from '../../../store/layerThunks';
import { SheetMessage, Touchable } from '../../common';
import LayerThumbnail from '../../thumbnails/LayerThumbnail';
import CatalogFilter from '../CatalogFilter';
import ToolSheet from '../ToolSheet';
import { filterStickers, listStickerCategories } from './stickerCatalog';

const THUMBNAIL_SIZE = 46;
const MIN_CELL_WIDTH = 62;
const MAX_COLUMN_COUNT = 10;

function StickerCell({ sticker, onPress }) {
  const project = useSelector(selectOpenProject);
  const layer = useMemo(
    () => createLayer('sticker', { stickerId: sticker.id, w: THUMBNAIL_SIZE, h: THUMBNAIL_SIZE }),
    [sticker.id],
  );
  return (
    <Touchable label={sticker.label} className="h-16 items-center justify-center" onPress={onPress}>
      <LayerThumbnail project={project} layer={layer} size={THUMBNAIL_SIZE} />
    </Touchable>
  );
}

export default function StickerSheet({ onClose }) {
  const dispatch = useDispatch();
  const { runWithErrorToast } = useToast();
  const { width: windowWidth } = useWindowDimensions();
  const sheetWidth = useSideSheetWidth() || windowWidth;
  const [recentIds, rememberSticker] = useRecentItems('stickers');
  const [query, setQuery] = useState(null);
  // The sheet reopens at the category of the last sticker that was used.
  const [categoryId, setCategoryId] = useState(
    recentIds[0]?.split('/')[0] ?? STICKER_CATEGORIES[0].id,
  );

  function addSticker(stickerId) {
    dispatch(insertNewLayers((page, project) => [createNewSticker(page, project, stickerId)]));
    rememberSticker(stickerId);
    onClose();
  }

  return (
    <ToolSheet title="Stickers" hasFixedHeight>
      <CatalogFilter
        searchLabel="Search stickers"
        query={query}
        onQueryChange={setQuery}
        categories={listStickerCategories(recentIds)}
        categoryId={categoryId}
        onCategoryChange={setCategoryId}
      />
      <View className="flex-1 px-2">
        <FlashList
          // Each new result list starts at its top.
          key={`${categoryId}/${query}`}
          data={filterStickers({ categoryId, query, recentIds })}
          keyExtractor={(sticker) => sticker.id}
          numColumns={Math.min(MAX_COLUMN_COUNT, Math.floor(sheetWidth / MIN_CELL_WIDTH))}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <SheetMessage>No stickers match. Try one word, like “star”.</SheetMessage>
          }
          renderItem={({ item: sticker }) => (
            <StickerCell
              sticker={sticker}
              onPress={() => runWithErrorToast(() => addSticker(sticker.id))}
            />
          )}
        />
      </View>
    </ToolSheet>
  );
}
