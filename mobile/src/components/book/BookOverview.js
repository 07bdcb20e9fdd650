import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import usePageActions from '../../hooks/usePageActions';
import { selectOpenProject, selectPageIds } from '../../store/editorSlice';
import { shadows } from '../../styles';
import { Button, IconButton, Screen, TopBar } from '../common';
import ExportSheet from '../export/ExportSheet';
import BookActions from './BookActions';
import BookSettingsSheet from './BookSettingsSheet';
import PageGrid from './PageGrid';
import PageMenu from './PageMenu';

/** The cover and pages of the open book. */
export default function BookOverview() {
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const actions = usePageActions(project.id);
  const listRef = useRef(null);
  const [sheetName, setSheetName] = useState(null);
  const [menuPageId, setMenuPageId] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function addPage() {
    await actions.insertBlankPage();
    // The list has the new row one frame later.
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  return (
    <Screen>
      <TopBar title={project.title}>
        <IconButton
          icon="options-outline"
          label="Book settings"
          onPress={() => setSheetName('settings')}
        />
      </TopBar>
      <View className="flex-1">
        <PageGrid
          ref={listRef}
          project={project}
          pageIds={pageIds}
          actions={actions}
          onShowMenu={setMenuPageId}
        />
        <Button
          label="Add page"
          icon="add"
          className="absolute bottom-3 right-4"
          style={shadows.floating}
          onPress={addPage}
        />
      </View>
      <BookActions
        onPreview={() => actions.openPreview(0)}
        onExport={() => setSheetName('export')}
      />
      {menuPageId && (
        <PageMenu
          pageId={menuPageId}
          pageIds={pageIds}
          actions={actions}
          onClose={() => setMenuPageId(null)}
        />
      )}
      {sheetName === 'settings' && (
        <BookSettingsSheet
          project={project}
          onApplyBackground={actions.applyBackground}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'export' && <ExportSheet defaultScope="all" onClose={closeSheet} />}
    </Screen>
  );
}
