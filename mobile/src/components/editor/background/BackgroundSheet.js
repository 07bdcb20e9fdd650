import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { previewCommitted, selectCurrentPage, selectOpenProject } from '../../../store/editorSlice';
import { editPage, previewPage } from '../../../store/editThunks';
import { SheetTabs } from '../../common';
import ToolSheet from '../ToolSheet';
import GradientTab from './GradientTab';
import PhotoTab from './PhotoTab';
import SolidTab from './SolidTab';

// Each id is a background `type`.
const TABS = [
  { id: 'solid', label: 'Color', Content: SolidTab },
  { id: 'gradient', label: 'Gradient', Content: GradientTab },
  { id: 'photo', label: 'Photo', Content: PhotoTab },
];

const setBackground = (background) => (page) => ({ ...page, background });

export default function BackgroundSheet() {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const page = useSelector(selectCurrentPage);
  const background = page.background ?? { type: 'solid', color: project.background };
  const [tabId, setTabId] = useState(background.type);
  const { id, Content } = TABS.find((tab) => tab.id === tabId) ?? TABS[0];

  return (
    <ToolSheet title="Background">
      <SheetTabs tabs={TABS} selectedId={id} className="-mx-4" onSelect={setTabId} />
      <View className="min-h-[200px]">
        <Content
          background={background}
          onEdit={(newBackground) => dispatch(editPage(setBackground(newBackground)))}
          onPreview={(newBackground) => dispatch(previewPage(setBackground(newBackground)))}
          onCommit={() => dispatch(previewCommitted())}
        />
      </View>
    </ToolSheet>
  );
}
