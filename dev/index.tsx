import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules need CanvasKit at import time, so the app is imported after it has loaded.
void LoadSkiaWeb({ locateFile: (name) => `/vendor/canvaskit/${name}` })
  .then(() => import('./preview/preview'))
  .then(({ Preview }) => registerRootComponent(Preview));
