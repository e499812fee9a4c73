import type {SkParagraph} from '@shopify/react-native-skia';
import type {Size} from '@/domain/geo/mercator';
import type {FontWeight, Graphics} from './graphics';
import type {Painter, Point} from './painter';
import {TEXT_ALIGNMENTS} from './skiaEnums';

export interface TextSpan {
  text: string;
  size: number;
  weight: FontWeight;
  color: string;
  letterSpacing?: number;
}

/** Spans that share a baseline, wrap at `width` and end in an ellipsis after `maxLines`. */
export interface TextBlock {
  spans: TextSpan[];
  width: number;
  maxLines?: number;
  align?: keyof typeof TEXT_ALIGNMENTS;
  opacity?: number;
}

function layOutParagraph(
  {skia, getParagraphBuilder}: Graphics,
  {spans, width, maxLines = 1, align = 'left', opacity = 1}: TextBlock,
): SkParagraph {
  const builder = getParagraphBuilder(maxLines, TEXT_ALIGNMENTS[align]);
  for (const {text, size, weight, color, letterSpacing = 0} of spans) {
    const [red, green, blue] = skia.Color(color);
    builder.pushStyle({
      color: Float32Array.of(red, green, blue, opacity),
      fontFamilies: [weight],
      fontSize: size,
      letterSpacing,
    });
    builder.addText(text);
    builder.pop();
  }
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}

export function measureText(graphics: Graphics, block: TextBlock): Size {
  const paragraph = layOutParagraph(graphics, block);
  const size = {width: paragraph.getLongestLine(), height: paragraph.getHeight()};
  paragraph.dispose();
  return size;
}

/** Draws `block` with its top left corner at `position`, and returns its height. */
export function drawText(painter: Painter, position: Point, block: TextBlock): number {
  const paragraph = layOutParagraph(painter, block);
  paragraph.paint(painter.canvas, position.x, position.y);
  const height = paragraph.getHeight();
  paragraph.dispose();
  return height;
}
