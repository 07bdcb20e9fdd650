import { useDialog } from '../context/DialogContext';
import { useDevice } from '../context/ServicesContext';

const EXPLANATIONS = {
  camera: {
    title: 'Allow camera access',
    message: 'Snipfold needs the camera to take a photo for your design. Turn it on in Settings.',
  },
  save: {
    title: 'Allow saving to your photos',
    message:
      'Snipfold needs permission to add your design to your photo library. Turn it on in Settings.',
  },
};

/** Returns a function that explains a denied permission, `camera` or `save`, and offers Settings. */
export default function usePermissionDialog() {
  const { links } = useDevice();
  const { confirmAction } = useDialog();

  return async function showPermissionDialog(permission) {
    const isConfirmed = await confirmAction({
      ...EXPLANATIONS[permission],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await links.openSettings();
  };
}
