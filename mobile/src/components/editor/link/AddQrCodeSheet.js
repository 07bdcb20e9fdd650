import { useDispatch } from 'react-redux';

import { createNewQrCode } from '../../../document/qrCodeLayer';
import useToast from '../../../hooks/useToast';
import { insertNewLayers } from '../../../store/layerThunks';
import ToolSheet from '../ToolSheet';
import QrCodeForm from './QrCodeForm';

export default function AddQrCodeSheet({ onClose }) {
  const dispatch = useDispatch();
  const { runWithErrorToast } = useToast();

  function addQrCode(url) {
    dispatch(insertNewLayers((page, project) => [createNewQrCode(project, url)]));
    onClose();
  }

  return (
    <ToolSheet title="QR code" isModal>
      <QrCodeForm
        submitLabel="Add QR code"
        onSubmit={(url) => runWithErrorToast(() => addQrCode(url))}
      />
    </ToolSheet>
  );
}
