import { createRequire } from 'node:module';
import { JsiSkApi } from '../node_modules/@shopify/react-native-skia/lib/module/skia/web';

export * from '../node_modules/@shopify/react-native-skia/lib/module/skia/types';

const loadCanvasKit = createRequire(import.meta.url)('canvaskit-wasm/bin/full/canvaskit');
globalThis.CanvasKit = await loadCanvasKit();
export const Skia = JsiSkApi(globalThis.CanvasKit);
