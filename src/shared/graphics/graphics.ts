import type {
  Skia,
  SkParagraphBuilder,
  SkTypefaceFontProvider,
  TextAlign,
} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

const FONT_WEIGHTS = ['medium', 'bold', 'black'] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

export interface Graphics {
  skia: SkiaApi;
  /** Returns an empty builder whose font families are the `FontWeight` names. */
  getParagraphBuilder(maxLines: number, textAlign: TextAlign): SkParagraphBuilder;
}

async function loadFonts(
  skia: SkiaApi,
  fontUris: Record<FontWeight, string>,
): Promise<SkTypefaceFontProvider> {
  const provider = skia.TypefaceFontProvider.Make();
  for (const weight of FONT_WEIGHTS) {
    const data = await skia.Data.fromURI(fontUris[weight]);
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(`The font file for weight ${weight} is not a typeface`);
    }
    provider.registerFont(typeface, weight);
  }
  return provider;
}

export async function createGraphics(
  skia: SkiaApi,
  fontUris: Record<FontWeight, string>,
): Promise<Graphics> {
  const fonts = await loadFonts(skia, fontUris);
  // Each builder owns a font collection and its shaping cache, so frames share builders.
  const builders = new Map<string, SkParagraphBuilder>();
  return {
    skia,
    getParagraphBuilder(maxLines, textAlign) {
      const key = `${maxLines}/${textAlign}`;
      const builder =
        builders.get(key) ??
        skia.ParagraphBuilder.Make({maxLines, textAlign, ellipsis: '…'}, fonts);
      builders.set(key, builder);
      builder.reset();
      return builder;
    },
  };
}
