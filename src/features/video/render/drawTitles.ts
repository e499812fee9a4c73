import {SAFE_AREA} from '@/domain/video/videoFormat';
import {drawText, measureText, type TextBlock} from '@/shared/graphics/drawText';
import {drawBox} from '@/shared/graphics/painter';
import type {FrameContext} from './frameContext';

/** Font sizes are tried in order until the title fits its height. */
const OPENING_TITLE = {sizes: [100, 84, 70, 58], maxLines: 3, maxHeight: 210};
const COMPACT_TITLE = {sizes: [60, 52, 46], maxLines: 2, maxHeight: 72};
const BADGE_HEIGHT = 52;
const BADGE_PADDING = 22;

function drawSubtitle(context: FrameContext, y: number, opacity: number): void {
  const {storyboard, palette} = context;
  drawText(
    context,
    {x: SAFE_AREA.x, y},
    {
      spans: [{text: storyboard.subtitle, size: 38, weight: 'medium', color: palette.foreground}],
      width: SAFE_AREA.width,
      opacity: 0.8 * opacity,
    },
  );
}

function drawActivityBadge(context: FrameContext, opacity: number): void {
  const {storyboard, palette} = context;
  const text = storyboard.activityLabel.toUpperCase();
  const block: TextBlock = {
    spans: [{text, size: 28, weight: 'black', color: palette.onAccent, letterSpacing: 3}],
    width: SAFE_AREA.width,
    opacity,
  };
  const {width, height} = measureText(context, block);
  const rect = {...SAFE_AREA, width: width + 2 * BADGE_PADDING, height: BADGE_HEIGHT};
  drawBox(context, rect, BADGE_HEIGHT / 2, {color: palette.accent, opacity});
  drawText(context, {x: rect.x + BADGE_PADDING, y: rect.y + (BADGE_HEIGHT - height) / 2}, block);
}

function fitTitle(
  context: FrameContext,
  {sizes, maxLines, maxHeight}: typeof OPENING_TITLE,
  opacity: number,
): TextBlock {
  const {storyboard, palette} = context;
  const blocks = sizes.map((size): TextBlock => ({
    spans: [{text: storyboard.title, size, weight: 'black', color: palette.foreground}],
    width: SAFE_AREA.width,
    maxLines,
    opacity,
  }));
  return (
    blocks.find(block => measureText(context, block).height <= maxHeight) ??
    blocks[blocks.length - 1]
  );
}

export function drawTitles(context: FrameContext): void {
  const {titleOpacity, travelOpacity} = context.scene;
  if (titleOpacity > 0) {
    const title = fitTitle(context, OPENING_TITLE, titleOpacity);
    const y = SAFE_AREA.y + BADGE_HEIGHT + 16;
    drawActivityBadge(context, titleOpacity);
    const height = drawText(context, {x: SAFE_AREA.x, y}, title);
    drawSubtitle(context, y + height + 6, titleOpacity);
  }
  if (travelOpacity > 0) {
    const height = drawText(context, SAFE_AREA, fitTitle(context, COMPACT_TITLE, travelOpacity));
    drawSubtitle(context, SAFE_AREA.y + height + 4, travelOpacity);
  }
}
