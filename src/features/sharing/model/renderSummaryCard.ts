import type {Units} from '@/domain/format/measurements';
import type {TripView} from '@/domain/trips/tripView';
import {encodeJpeg, loadImage} from '@/shared/graphics/images';
import type {Services} from '@/shared/services/services';
import {CARD_SIZE, drawSummaryCard} from './drawSummaryCard';

/** Returns the summary card of the redacted `view` as a base64 JPEG, which has no metadata. */
export async function renderSummaryCard(
  services: Services,
  view: TripView,
  coverUri: string | null,
  units: Units,
): Promise<string> {
  const graphics = await services.loadGraphics();
  const cover = coverUri ? await loadImage(graphics, services.files, coverUri) : null;
  const surface = graphics.skia.Surface.Make(CARD_SIZE.width, CARD_SIZE.height);
  try {
    if (!surface) {
      throw new Error(`Cannot allocate a surface of ${CARD_SIZE.width}×${CARD_SIZE.height}`);
    }
    drawSummaryCard({...graphics, canvas: surface.getCanvas()}, view, cover, units);
    return encodeJpeg(surface);
  } finally {
    surface?.dispose();
    cover?.dispose();
  }
}
