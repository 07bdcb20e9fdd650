import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { PALETTES } from '../../constants/palettes';
import { rotatePalette } from '../../document/palettes';
import useToast from '../../hooks/useToast';
import { selectCurrentPage } from '../../store/editorSlice';
import { applyPalette, listPhotoPalettes } from '../../store/paletteThunks';
import { SheetMessage, SheetTabs } from '../common';
import ToolSheet from '../editor/ToolSheet';
import PaletteCard from './PaletteCard';

const TABS = [
  { id: 'curated', label: 'Themes' },
  { id: 'photos', label: 'From your photos' },
];

function PaletteGrid({ palettes, selectedName, onSelect }) {
  return (
    <View className="flex-row flex-wrap">
      {palettes.map((palette) => (
        <PaletteCard
          key={palette.name}
          palette={palette}
          isSelected={palette.name === selectedName}
          onPress={() => onSelect(palette)}
        />
      ))}
    </View>
  );
}

function PhotoPaletteGrid(gridProps) {
  const dispatch = useDispatch();
  const { showError } = useToast();
  const [palettes, setPalettes] = useState(null);
  useEffect(() => {
    dispatch(listPhotoPalettes()).then(setPalettes, showError);
  }, [dispatch, showError]);

  if (!palettes) return <SheetMessage>Reading the colors…</SheetMessage>;
  if (palettes.length === 0) {
    return <SheetMessage>Add a photo to this page to use its colors.</SheetMessage>;
  }
  return <PaletteGrid palettes={palettes} {...gridProps} />;
}

export default function PaletteSheet() {
  const dispatch = useDispatch();
  const page = useSelector(selectCurrentPage);
  const { runWithErrorToast } = useToast();
  const [tabId, setTabId] = useState(TABS[0].id);
  // `{ name, offset, sourcePage, resultPage }`
  const [lastChoice, setLastChoice] = useState(null);
  const choice = lastChoice?.resultPage === page ? lastChoice : null;

  async function selectPalette({ name, colors }) {
    // Each try starts from the user's own colors, because a palette can merge two of them.
    const sourcePage = choice?.sourcePage ?? page;
    const offset = choice?.name === name ? choice.offset + 1 : 0;
    const resultPage = await runWithErrorToast(() =>
      dispatch(applyPalette(sourcePage, rotatePalette(colors, offset))),
    );
    if (resultPage) setLastChoice({ name, offset, sourcePage, resultPage });
  }

  const gridProps = { selectedName: choice?.name, onSelect: selectPalette };
  return (
    <ToolSheet title="Palettes" hasFixedHeight>
      <SheetTabs tabs={TABS} selectedId={tabId} onSelect={setTabId} />
      <ScrollView key={tabId} contentContainerClassName="px-3 py-2">
        {tabId === 'curated' ? (
          <PaletteGrid palettes={PALETTES} {...gridProps} />
        ) : (
          <PhotoPaletteGrid key={page.id} {...gridProps} />
        )}
      </ScrollView>
    </ToolSheet>
  );
}
