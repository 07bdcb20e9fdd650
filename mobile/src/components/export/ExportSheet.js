import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatPageName } from '../../document/bookPages';
import useExport from '../../hooks/useExport';
import useToast from '../../hooks/useToast';
import { selectCurrentPageIndex, selectOpenProject, selectPageIds } from '../../store/editorSlice';
import { selectSettings } from '../../store/settingsSlice';
import { Button, SegmentedControl, Sheet } from '../common';
import ChoiceRow from './ChoiceRow';
import EmptyFramesNotice from './EmptyFramesNotice';
import ExportSummary from './ExportSummary';
import ImageOptions from './ImageOptions';

const FORMAT_OPTIONS = [
  { value: 'png', label: 'PNG' },
  { value: 'jpeg', label: 'JPEG' },
  { value: 'pdf', label: 'PDF' },
  { value: 'lambook', label: 'Project' },
];
const DEFAULT_CHOICES = { scale: 1, quality: 90, isTransparent: false };

/**
 * Exports the open project.
 *
 * @param {{ defaultScope?: 'current' | 'all', onClose: () => void }} props
 */
export default function ExportSheet({ defaultScope = 'current', onClose }) {
  const project = useSelector(selectOpenProject);
  const pageCount = useSelector(selectPageIds).length;
  const currentPageIndex = useSelector(selectCurrentPageIndex);
  const { defaultExportFormat } = useSelector(selectSettings);
  const { shareFile, printPages, saveImages } = useExport(project.id);
  const { runWithErrorToast } = useToast();
  const [choices, setChoices] = useState({ ...DEFAULT_CHOICES, format: defaultExportFormat });
  const [scope, setScope] = useState(defaultScope);
  const [isExporting, setIsExporting] = useState(false);

  const { format } = choices;
  const isImage = format === 'png' || format === 'jpeg';
  const hasScope = pageCount > 1 && format !== 'lambook';
  const pageIndex = hasScope && scope === 'current' ? currentPageIndex : undefined;
  const settings = { ...choices, pageIndex };
  const updateChoices = (changes) => setChoices((previous) => ({ ...previous, ...changes }));

  async function runExport(sendOutput) {
    setIsExporting(true);
    await runWithErrorToast(async () => {
      await sendOutput(settings);
      onClose();
    });
    setIsExporting(false);
  }

  const getButtonProps = (sendOutput) => ({
    className: 'grow',
    disabled: isExporting,
    onPress: () => runExport(sendOutput),
  });

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      {isImage && (
        <Button label="Save to Photos" variant="secondary" {...getButtonProps(saveImages)} />
      )}
      {format === 'pdf' && (
        <Button
          label="Print"
          icon="print-outline"
          variant="secondary"
          {...getButtonProps(printPages)}
        />
      )}
      <Button label="Share" icon="share-outline" variant="accent" {...getButtonProps(shareFile)} />
    </View>
  );

  return (
    <Sheet title="Export" isModal footer={actions} onClose={onClose}>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(value) => updateChoices({ format: value })}
      />
      <ExportSummary settings={settings} />
      {format !== 'lambook' && <EmptyFramesNotice projectId={project.id} pageIndex={pageIndex} />}
      {hasScope && (
        <ChoiceRow
          label="Pages"
          options={[
            { value: 'all', label: 'All pages' },
            { value: 'current', label: formatPageName(currentPageIndex) },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      {isImage && <ImageOptions settings={settings} onChange={updateChoices} />}
    </Sheet>
  );
}
