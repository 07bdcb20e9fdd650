import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import useGridLayout, { GRID_PADDING } from '../../hooks/useGridLayout';
import { listTemplates } from '../../templates';
import { AppText, ChipRow } from '../common';
import TemplateButton from './TemplateButton';
import { formatTemplateCaption } from './templateLabels';
import TemplateThumbnail from './TemplateThumbnail';

// Each card loads fonts and renders a page, so rows are added only as they scroll into reach.
const ROW_BATCH_SIZE = 2;

const TYPE_OPTIONS = [
  { value: 'poster', label: 'Posters' },
  { value: 'scrapbook', label: 'Scrapbooks' },
  { value: 'book', label: 'Flip books' },
];

/** A scrolling grid of the templates of one type. The children scroll above it. */
export default function TemplateGallery({
  initialType = 'poster',
  bottomInset = 0,
  overrides,
  children,
}) {
  const { columnCount, cardWidth } = useGridLayout();
  const [type, setType] = useState(initialType);
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  // Null in the first render, so that the screen shows before the templates load.
  const listedType = useDeferredValue(type, null);
  const cardCount = rowCount * columnCount;
  const templates = useMemo(
    () => (listedType ? listTemplates(listedType).slice(0, cardCount) : []),
    [listedType, cardCount],
  );

  function addRows() {
    if (templates.length === cardCount) setRowCount(rowCount + ROW_BATCH_SIZE);
  }

  const header = (
    <View className="pb-3" style={{ marginHorizontal: -GRID_PADDING }}>
      {children}
      <ChipRow options={TYPE_OPTIONS} value={type} onChange={setType} />
    </View>
  );

  const renderCard = ({ item: template }) => (
    <View className="items-center pb-5">
      <TemplateButton template={template} overrides={overrides} style={{ width: cardWidth }}>
        <TemplateThumbnail template={template} maxWidth={cardWidth} />
        <AppText variant="label" numberOfLines={1} className="mt-2">
          {template.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {formatTemplateCaption(template)}
        </AppText>
      </TemplateButton>
    </View>
  );

  return (
    <FlashList
      masonry
      data={templates}
      numColumns={columnCount}
      keyExtractor={(template) => template.id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      onEndReached={addRows}
      onEndReachedThreshold={0.1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: bottomInset }}
    />
  );
}
