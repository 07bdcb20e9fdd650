import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import usePageActions from '../../hooks/usePageActions';
import useProjectActions from '../../hooks/useProjectActions';
import useUndoStack from '../../hooks/useUndoStack';
import { selectOpenProject, selectPageIds } from '../../store/editorSlice';
import { IconButton, Screen, TopBar } from '../common';
import ExportSheet from '../export/ExportSheet';
import ResizeSheet from '../resize/ResizeSheet';
import BookActions from './BookActions';
import BookSettingsSheet from './BookSettingsSheet';
import PageGrid from './PageGrid';
import PageMenu from './PageMenu';

/** The cover and pages of the open book. */
export default function BookOverview() {
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const { lastChange, pushChange, undoChange } = useUndoStack();
  const actions = usePageActions(project.id, pushChange);
  const { requestRename } = useProjectActions();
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
      <TopBar title={project.title} onRename={() => requestRename(project)}>
        {lastChange && (
          <IconButton
            icon="arrow-undo-outline"
            label={`Undo: ${lastChange.title}`}
            onPress={undoChange}
          />
        )}
        <IconButton icon="add-circle-outline" label="Add page" onPress={addPage} />
        <IconButton
          icon="options-outline"
          label="Book settings"
          onPress={() => setSheetName('settings')}
        />
      </TopBar>
      <PageGrid
        project={project}
        pageIds={pageIds}
        actions={actions}
        ref={listRef}
        onAddPage={addPage}
        onShowMenu={setMenuPageId}
      />
      <BookActions
        onPreview={() => actions.openPreview(0)}
        onShare={actions.openShare}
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
          onResize={() => setSheetName('resize')}
          onApplyBackground={actions.applyBackground}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'resize' && <ResizeSheet onClose={closeSheet} />}
      {sheetName === 'export' && <ExportSheet defaultScope="all" onClose={closeSheet} />}
    </Screen>
  );
}
