import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import {createGraphics, type Graphics} from '@/shared/graphics/graphics';

function readFontUri(variant: string): string {
  const path = `node_modules/@expo-google-fonts/roboto/${variant}/Roboto_${variant}.ttf`;
  return `data:font/ttf;base64,${readFileSync(path, 'base64')}`;
}

let graphics: Graphics | undefined;

/** Real Skia for Node. Assign it to `services.loadGraphics` in a test that draws. */
export async function loadNodeGraphics(): Promise<Graphics> {
  // Skia keys methods by Symbol.dispose as it loads, and under Jest a later import defines it.
  const {JsiSkApi} = createRequire(__filename)('@shopify/react-native-skia/lib/commonjs/skia/web');
  graphics ??= await createGraphics(JsiSkApi(await initializeCanvasKit()), {
    medium: readFontUri('500Medium'),
    bold: readFontUri('700Bold'),
    black: readFontUri('900Black'),
  });
  return graphics;
}
