import { BottomBar, Button, ToolButton } from '../common';

export default function BookActions({ onPreview, onShare, onExport }) {
  return (
    <BottomBar className="flex-row items-center gap-2 py-1.5 pl-2 pr-4">
      <ToolButton icon="share-outline" label="Export" className="min-w-16" onPress={onExport} />
      <ToolButton icon="link-outline" label="Share" className="min-w-16" onPress={onShare} />
      <Button label="Preview" icon="play" variant="accent" className="flex-1" onPress={onPreview} />
    </BottomBar>
  );
}
