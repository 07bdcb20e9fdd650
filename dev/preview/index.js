import './global.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

// The bottom sheet's input calls this method, which react-native-web has under an older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// Skia's modules read CanvasKit when they are evaluated, so the app is required after it loads.
LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(async () => {
  registerRootComponent(await require('./PreviewApp').createPreviewApp());
});
