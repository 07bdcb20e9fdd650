import { getQrCodeChanges } from '../../../document/qrCodeLayer';
import useLayerEditor from '../../../hooks/useLayerEditor';
import ToolSheet from '../ToolSheet';
import QrCodeForm from './QrCodeForm';

/** Changes the address of the selected QR code. */
export default function QrCodeSheet({ onClose }) {
  const { layer, editLayer } = useLayerEditor();

  function saveUrl(qrText) {
    editLayer(getQrCodeChanges(layer, qrText));
    onClose();
  }

  return (
    <ToolSheet title="QR code" isModal>
      <QrCodeForm initialUrl={layer.props.qrText} submitLabel="Save" onSubmit={saveUrl} />
    </ToolSheet>
  );
}
