import {useState, type ReactElement, type ReactNode} from 'react';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import type {RouteSample} from '@/domain/track/track';
import type {MomentView} from '@/domain/trips/tripView';
import {MomentList} from '@/entities/trip/ui/MomentList';
import {TripStatsPanel} from '@/entities/trip/ui/TripStatsPanel';
import {Section} from '@/shared/ui/Section';
import {useViewer} from '../page/ViewerProvider';
import {ChargeList} from './ChargeList';
import {MomentDialog} from './MomentDialog';
import {PhotoStrip} from './PhotoStrip';
import {TripHeading} from './TripHeading';
import {TripMap} from './TripMap';

interface TripArticleProps {
  trip: SharedTrip;
  /** Shown above the title, such as a way back. */
  leading?: ReactNode;
}

/** A read-only trip: the map above its details, or beside them on a wide screen. */
export function TripArticle({trip, leading}: TripArticleProps): ReactElement {
  const {view} = trip;
  const {units} = useViewer();
  const [cursor, setCursor] = useState<RouteSample | null>(null);
  const [openMoment, setOpenMoment] = useState<MomentView | null>(null);
  return (
    <article className="grow lg:grid lg:grid-cols-[30rem_1fr] lg:items-start">
      <div className="relative isolate h-[46dvh] min-h-72 lg:sticky lg:top-16 lg:order-last lg:h-[calc(100dvh-64px)]">
        <TripMap view={view} cursor={cursor} onPressMoment={setOpenMoment} />
      </div>
      <div className="mx-auto flex w-full max-w-2xl flex-col gap-4 px-4 pb-8 pt-5 lg:px-6">
        {leading}
        <TripHeading trip={trip} />
        <PhotoStrip moments={view.moments} onPress={setOpenMoment} />
        <TripStatsPanel view={view} units={units} onScrub={setCursor} />
        <ChargeList view={view} />
        {view.moments.length > 0 && (
          <Section title="Moments">
            <MomentList view={view} units={units} onPressPhoto={setOpenMoment} />
          </Section>
        )}
      </div>
      {openMoment && <MomentDialog view={view} moment={openMoment} onChange={setOpenMoment} />}
    </article>
  );
}
