import { useEditor } from '../../context/EditorContext';
import useSideSheetWidth from '../../hooks/useSideSheetWidth';
import { Sheet } from '../common';

/** The `Sheet` of an Editor panel. The canvas moves to stay clear of it. */
export default function ToolSheet(sheetProps) {
  const { closePanel, sheetTop } = useEditor();
  const sideWidth = useSideSheetWidth();
  return (
    <Sheet sideWidth={sideWidth} animatedPosition={sheetTop} onClose={closePanel} {...sheetProps} />
  );
}
