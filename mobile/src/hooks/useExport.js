import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { useDevice } from '../context/ServicesContext';
import { exportFile, saveToPhotoLibrary } from '../store/exportThunks';
import { CancellationError } from '../utils/errors';
import { formatPageCount } from '../utils/projectLabels';
import useFontConfirmation from './useFontConfirmation';
import usePermissionDialog from './usePermissionDialog';
import useToast from './useToast';

/**
 * Returns the ways to export a project. Each takes export settings (see store/exportThunks.js),
 * shows its own progress and questions, and rejects with CancellationError if the user backs out.
 */
export default function useExport(projectId) {
  const dispatch = useDispatch();
  const { photoLibrary, printer, shareSheet } = useDevice();
  const { confirmAction, runWithProgress } = useDialog();
  const confirmFonts = useFontConfirmation('Export anyway');
  const showPermissionDialog = usePermissionDialog();
  const { showToast } = useToast();

  async function requireConfirmation(question) {
    if (!(await confirmAction(question))) throw new CancellationError();
  }

  const runExport = (title, createThunk, settings, callbacks) =>
    runWithProgress(title, async (taskOptions) => {
      if (settings.format !== 'lambook') await confirmFonts(projectId, settings, taskOptions);
      return dispatch(createThunk(projectId, settings, { ...taskOptions, ...callbacks }));
    });

  async function createFile(settings) {
    try {
      return await runExport('Exporting', exportFile, settings);
    } catch (error) {
      if (error.code !== 'book_too_large') throw error;
      await requireConfirmation({
        title: error.title,
        message: `${error.description} Its photos can be shrunk to the size that the pages need. The ones on this phone stay as they are.`,
        confirmLabel: 'Export with smaller photos',
      });
      return runExport('Exporting', exportFile, { ...settings, resamplesPhotos: true });
    }
  }

  return {
    async shareFile(settings) {
      const { uri, mimeType } = await createFile(settings);
      await shareSheet.shareFile(uri, { mimeType });
    },

    async printPages(settings) {
      const { uri } = await runExport('Preparing to print', exportFile, settings);
      await printer.printPdf(uri);
    },

    async saveImages(settings) {
      if (!(await photoLibrary.requestAddPermission())) {
        await showPermissionDialog('save');
        throw new CancellationError();
      }
      let savedCount = 0;
      try {
        await runExport('Saving', saveToPhotoLibrary, settings, {
          onImageSaved: () => (savedCount += 1),
        });
      } catch (error) {
        if (error instanceof CancellationError && savedCount > 0) {
          showToast({ title: `Stopped after saving ${formatPageCount(savedCount)} to Photos` });
        }
        throw error;
      }
      const title = savedCount === 1 ? 'Saved to Photos' : `${savedCount} pages saved to Photos`;
      showToast({ tone: 'success', title });
    },
  };
}
