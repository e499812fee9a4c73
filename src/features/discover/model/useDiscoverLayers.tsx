import {useMemo} from 'react';
import {computeBounds, type Bounds} from '@/domain/geo/coordinates';
import type {SharedTripCard} from '@/domain/sharing/sharedTrip';
import {decodePreviewRoute} from '@/domain/track/previewRoute';
import {getCardKey} from '@/entities/shared-trip/model/useCardPages';
import type {MapMarker, MapPolyline} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {TripPin} from '../ui/TripPin';

interface DiscoverLayers {
  markers: MapMarker[];
  polylines: MapPolyline[];
  /** The bounds of every route, and of the selected one. */
  allBounds: Bounds | null;
  selectedBounds: Bounds | null;
}

export function useDiscoverLayers(
  cards: SharedTripCard[],
  selectedIndex: number,
  onSelect: (index: number) => void,
): DiscoverLayers {
  const palette = usePalette();
  const routes = useMemo(() => cards.map(card => decodePreviewRoute(card.previewRoute)), [cards]);

  return useMemo(() => {
    const markers = cards.flatMap((card, index): MapMarker | [] => {
      const isSelected = index === selectedIndex;
      return card.position
        ? {
            ...card.position,
            id: getCardKey(card),
            label: `Show ${card.title}`,
            content: <TripPin activity={card.activity} isSelected={isSelected} />,
            contentKey: `${card.activity}-${isSelected}`,
            zIndex: isSelected ? 2 : 1,
            onPress: () => onSelect(index),
          }
        : [];
    });
    const buildLines = (index: number, color: string, width: number): MapPolyline[] =>
      (routes.at(index) ?? []).map((points, lineIndex) => ({
        id: `${index}-${lineIndex}-${width}`,
        points,
        color,
        width,
      }));
    return {
      markers,
      polylines: [
        ...cards.flatMap((_, index) => buildLines(index, palette.primaryAction, 2)),
        ...buildLines(selectedIndex, palette.card, 8),
        ...buildLines(selectedIndex, palette.routeLine, 4),
      ],
      allBounds: computeBounds(routes.flat(2)),
      selectedBounds: computeBounds(routes.at(selectedIndex)?.flat() ?? []),
    };
  }, [cards, routes, selectedIndex, onSelect, palette]);
}
