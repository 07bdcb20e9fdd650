import './browserShims';
import './global.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(async () => {
  registerRootComponent(await require('./PreviewApp').createPreviewApp());
});
