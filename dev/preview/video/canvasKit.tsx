import mediumFontUrl from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf?url';
import boldFontUrl from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf?url';
import blackFontUrl from '@expo-google-fonts/roboto/900Black/Roboto_900Black.ttf?url';
import type {SkCanvas} from '@shopify/react-native-skia';
import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {useEffect, useRef, type ReactElement} from 'react';
import {createGraphics, type SkiaApi} from '@/shared/graphics/graphics';
import type {VideoPreviewProps} from '@/shared/services/videoServices';

const canvasKit = await initializeCanvasKit({locateFile: () => wasmUrl});

// Skia publishes one set of declarations per build, and TypeScript takes them for different types.
export const graphics = await createGraphics(JsiSkApi(canvasKit) as unknown as SkiaApi, {
  medium: mediumFontUrl,
  bold: boldFontUrl,
  black: blackFontUrl,
});

export function CanvasKitPreview({size, draw}: VideoPreviewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const surfaceRef = useRef<JsiSkSurface>(null);

  useEffect(() => {
    const element = containerRef.current!.appendChild(document.createElement('canvas'));
    element.width = Math.round(size.width * devicePixelRatio);
    element.height = Math.round(size.height * devicePixelRatio);
    element.style.width = '100%';
    const surface = new JsiSkSurface(canvasKit, canvasKit.MakeWebGLCanvasSurface(element)!);
    surface.getCanvas().scale(devicePixelRatio, devicePixelRatio);
    surfaceRef.current = surface;
    return () => {
      surface.dispose();
      // A page has at most 16 WebGL contexts, and CanvasKit never releases one.
      element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
      element.remove();
    };
  }, [size]);

  useEffect(() => {
    draw(surfaceRef.current!.getCanvas() as unknown as SkCanvas);
    surfaceRef.current!.flush();
  }, [draw, size]);

  return <div ref={containerRef} style={{...size, display: 'flex'}} />;
}
