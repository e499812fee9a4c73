import {computeScene} from '@/domain/video/computeScene';
import type {Painter} from '@/shared/graphics/painter';
import {darkPalette, lightPalette} from '@/shared/theme/palettes';
import {drawAttribution} from './drawAttribution';
import {drawBackground, drawScrims} from './drawBackground';
import {drawMomentCard} from './drawMomentCard';
import {drawChargeLabels, drawPins} from './drawPins';
import {drawMarker, drawRoute} from './drawRoute';
import {drawProfile, drawRunningStats, drawSummary} from './drawStats';
import {drawTitles} from './drawTitles';
import type {Composition, FrameContext} from './frameContext';

/** Draws the 1080×1920 frame at `timeS`, for the preview and for the export. */
export function drawFrame(painter: Painter, composition: Composition, timeS: number): void {
  const context: FrameContext = {
    ...painter,
    ...composition,
    scene: computeScene(composition.storyboard, timeS),
    palette: composition.mapStyle === 'standard' ? lightPalette : darkPalette,
  };
  drawBackground(context);
  // In the overview the route is clear of all text, and stays above the scrims at full colour.
  drawScrims(context, context.scene.titleOpacity);
  drawRoute(context);
  drawPins(context);
  drawMarker(context);
  drawScrims(context, 1 - context.scene.titleOpacity);
  drawChargeLabels(context);
  drawProfile(context);
  drawTitles(context);
  drawRunningStats(context);
  drawSummary(context);
  drawMomentCard(context);
  drawAttribution(context);
}
