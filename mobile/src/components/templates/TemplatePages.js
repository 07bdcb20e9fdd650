import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { fitImageSize } from '../../utils/imageSize';
import TemplateThumbnail from './TemplateThumbnail';

const PAGE_GAP = 12;
const VERTICAL_MARGIN = 16;
// Wider than the gap, so that the edge of a book's next page shows.
const SIDE_MARGIN = 36;

function PageRow({ template, stageSize }) {
  const { width } = fitImageSize(template, {
    width: stageSize.width - 2 * SIDE_MARGIN,
    height: stageSize.height - 2 * VERTICAL_MARGIN,
  });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + PAGE_GAP}
      decelerationRate="fast"
      contentContainerStyle={{
        alignItems: 'center',
        gap: PAGE_GAP,
        paddingHorizontal: (stageSize.width - width) / 2,
      }}
    >
      {template.pages.map((page, pageIndex) => (
        <View
          key={pageIndex}
          accessible
          role="img"
          aria-label={`${template.title}, ${pageIndex + 1} of ${template.pages.length}`}
        >
          <TemplateThumbnail template={template} pageIndex={pageIndex} maxWidth={width} />
        </View>
      ))}
    </ScrollView>
  );
}

/** Every page of a template, side by side and as large as the space allows. */
export default function TemplatePages({ template }) {
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  return (
    <View
      className="flex-1 bg-canvasBackdrop"
      onLayout={(event) => setStageSize(event.nativeEvent.layout)}
    >
      {stageSize.height > 2 * VERTICAL_MARGIN && (
        <PageRow template={template} stageSize={stageSize} />
      )}
    </View>
  );
}
