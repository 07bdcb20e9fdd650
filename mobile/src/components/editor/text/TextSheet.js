import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';

import useLayerEditor from '../../../hooks/useLayerEditor';
import { removeBlankText } from '../../../store/layerThunks';
import { SheetTabs } from '../../common';
import ToolSheet from '../ToolSheet';
import FontTab from './FontTab';
import TextColorTab from './TextColorTab';
import TextContentTab from './TextContentTab';
import TextEffectsTab from './TextEffectsTab';
import TextFormatTab from './TextFormatTab';
import TextStylesTab from './TextStylesTab';

const TABS = [
  { id: 'content', label: 'Words', Content: TextContentTab },
  { id: 'styles', label: 'Styles', Content: TextStylesTab },
  { id: 'font', label: 'Font', Content: FontTab, hasList: true },
  { id: 'format', label: 'Format', Content: TextFormatTab },
  { id: 'color', label: 'Color', Content: TextColorTab },
  { id: 'effects', label: 'Effects', Content: TextEffectsTab },
];

export default function TextSheet({ initialTabId = 'content' }) {
  const dispatch = useDispatch();
  const { layer, commitPreview } = useLayerEditor();
  const [tabId, setTabId] = useState(initialTabId);
  const { Content, hasList = false } = TABS.find((tab) => tab.id === tabId);

  useEffect(() => () => dispatch(removeBlankText(layer.id)), [dispatch, layer.id]);

  function selectTab(id) {
    commitPreview();
    setTabId(id);
  }

  // The typing tab is short, to fit above the keyboard. The others share one height, so that the
  // tabs do not move under the finger.
  const hasFixedHeight = tabId !== 'content';
  const content = <Content key={layer.id} />;

  return (
    <ToolSheet title="Text" hasFixedHeight={hasFixedHeight}>
      <SheetTabs
        tabs={TABS}
        selectedId={tabId}
        className={hasFixedHeight ? '' : '-mx-4'}
        onSelect={selectTab}
      />
      {hasFixedHeight && !hasList ? (
        <ScrollView
          key={tabId}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 py-2"
        >
          {content}
        </ScrollView>
      ) : (
        content
      )}
    </ToolSheet>
  );
}
