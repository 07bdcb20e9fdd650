import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import useLayerEditor from '../../../hooks/useLayerEditor';
import { removeBlankText } from '../../../store/layerThunks';
import SheetTabs from '../SheetTabs';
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

  return (
    <ToolSheet title="Text" hasFixedHeight={hasList}>
      <SheetTabs
        tabs={TABS}
        selectedId={tabId}
        className={hasList ? '' : '-mx-4'}
        onSelect={selectTab}
      />
      <Content key={layer.id} />
    </ToolSheet>
  );
}
