import { printAsync } from 'expo-print';

// iOS rejects with this code when the user closes the print dialog.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer = {
  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== CANCELLATION_CODE) throw error;
    }
  },
};
