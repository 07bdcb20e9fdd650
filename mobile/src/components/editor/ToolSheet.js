import { useEditor } from '../../context/EditorContext';
import { Sheet } from '../common';

/** The `Sheet` of an Editor panel. The canvas moves to stay clear of it. */
export default function ToolSheet(sheetProps) {
  const { closePanel, sheetTop } = useEditor();
  return <Sheet animatedPosition={sheetTop} onClose={closePanel} {...sheetProps} />;
}
