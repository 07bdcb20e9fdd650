import { useState } from 'react';
import { useSelector } from 'react-redux';

import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { removeDanglingLink } from '../../../document/layerCopies';
import { isQrCode } from '../../../document/qrCodeLayer';
import useLayerEditor from '../../../hooks/useLayerEditor';
import { selectOpenProject, selectPageIds } from '../../../store/editorSlice';
import { AppText, Input, SheetTabs } from '../../common';
import ToolSheet from '../ToolSheet';
import AddressTab from './AddressTab';
import PageTab from './PageTab';

function NoteTab() {
  const { layer, previewLayer } = useLayerEditor();
  return (
    <Input
      label={`Note (up to ${MAX_NOTE_LENGTH} characters)`}
      placeholder="A quiz answer, a caption…"
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={layer.note}
      onChangeText={(note) => previewLayer({ note })}
    />
  );
}

function DescriptionTab() {
  const { layer, previewProps } = useLayerEditor();
  return (
    <Input
      label={`Description (up to ${MAX_NOTE_LENGTH} characters)`}
      placeholder="What’s in this photo?"
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={layer.props.description}
      onChangeText={(description) => previewProps({ description })}
    />
  );
}

// These are also the ids of the two link tabs.
const LINK_TYPES = ['url', 'page'];
const TABS = [
  { id: 'url', label: 'Link', Tab: AddressTab, hint: 'Opens on a tap, in a shared book or a PDF.' },
  {
    id: 'page',
    label: 'Go to page',
    Tab: PageTab,
    hint: 'A tap turns to this page, even if it moves.',
  },
  { id: 'note', label: 'Note', Tab: NoteTab, hint: 'Readers see it when they tap this layer.' },
  {
    id: 'description',
    label: 'Description',
    Tab: DescriptionTab,
    hint: 'For screen readers. Left out if you cover part of the photo.',
  },
];
// A tap and a scan open the same address, so a QR code cannot link to a page.
const QR_CODE_TABS = [
  { ...TABS[0], hint: 'Opens on a scan or a tap. Remove the link, and the code still scans.' },
  TABS.find(({ id }) => id === 'note'),
];

/** A poster or scrapbook is read only as an image or a PDF, which have no notes or other pages. */
function listTabs(project, layer) {
  const tabs = isQrCode(layer) ? QR_CODE_TABS : TABS;
  if (project.type !== 'book') return tabs.slice(0, 1);
  return tabs.filter(({ id }) => id !== 'description' || layer.kind === 'image');
}

function LinkTabs() {
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const { layer, commitPreview } = useLayerEditor();
  const { link } = removeDanglingLink(layer, pageIds);
  const [tabId, setTabId] = useState(link?.type ?? (layer.note ? 'note' : 'url'));
  const tabs = listTabs(project, layer);
  const { id, Tab, hint } = tabs.find((tab) => tab.id === tabId) ?? tabs[0];
  const replacesLink = LINK_TYPES.includes(id) && link && link.type !== id;

  function selectTab(newTabId) {
    commitPreview();
    setTabId(newTabId);
  }

  return (
    <ToolSheet title={tabs.length > 1 ? 'Link and note' : 'Link'}>
      {tabs.length > 1 && (
        <SheetTabs tabs={tabs} selectedId={id} className="-mx-4 mb-1" onSelect={selectTab} />
      )}
      <Tab />
      <AppText variant="caption" color="textMuted">
        {replacesLink ? 'A layer has one link, so this replaces its current one.' : hint}
      </AppText>
    </ToolSheet>
  );
}

/** Edits the selected layer's link, its note and, for a photo, its description. */
export default function LinkSheet() {
  const { layer } = useLayerEditor();
  // The key drops the typed address when another layer is selected.
  return <LinkTabs key={layer.id} />;
}
