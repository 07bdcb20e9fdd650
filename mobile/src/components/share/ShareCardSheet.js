import { useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { createFileName } from '../../formats/fileNames';
import usePermissionDialog from '../../hooks/usePermissionDialog';
import useProjectThumbnail from '../../hooks/useProjectThumbnail';
import useToast from '../../hooks/useToast';
import { runStorageWrite } from '../../storage/errors';
import { Button, Sheet } from '../common';
import ShareCard from './ShareCard';

export default function ShareCardSheet({ summary, onClose }) {
  const { device, temporaryFiles } = useServices();
  const { fileSystem, photoLibrary, shareSheet, viewCapture } = device;
  const { runWithErrorToast, showToast } = useToast();
  const showPermissionDialog = usePermissionDialog();
  const isCoverReady = useProjectThumbnail(summary) !== null;
  const cardRef = useRef(null);

  async function captureCard() {
    const uri = await temporaryFiles.createUri(createFileName(summary.title, 'png'));
    await fileSystem.moveFile(await viewCapture.captureView(cardRef), uri);
    temporaryFiles.markExported(uri);
    return uri;
  }

  async function saveCard() {
    if (!(await photoLibrary.requestAddPermission())) {
      await showPermissionDialog('save');
      return;
    }
    await photoLibrary.saveImage(await captureCard());
    showToast({ tone: 'success', title: 'Saved to Photos' });
  }

  async function shareCard() {
    await shareSheet.shareFile(await captureCard(), { mimeType: 'image/png' });
  }

  const runAction = (action) => runWithErrorToast(() => runStorageWrite(fileSystem, action));

  const actions = (
    <View className="flex-row gap-2">
      <Button
        label="Save"
        icon="download-outline"
        variant="secondary"
        className="flex-1"
        disabled={!isCoverReady}
        onPress={() => runAction(saveCard)}
      />
      <Button
        label="Share"
        icon="share-outline"
        variant="accent"
        className="flex-1"
        disabled={!isCoverReady}
        onPress={() => runAction(shareCard)}
      />
    </View>
  );

  return (
    <Sheet title="QR card" isModal footer={actions} onClose={onClose}>
      <View className="self-center overflow-hidden rounded-card">
        <ShareCard ref={cardRef} summary={summary} />
      </View>
    </Sheet>
  );
}
