import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type KeyboardEvent, type ReactElement} from 'react';
import {View} from 'react-native';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';
import {describeMomentLocation} from '@/entities/trip/ui/MomentList';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {useViewer} from '../page/ViewerProvider';

interface MomentDialogProps {
  view: TripView;
  moment: MomentView;
  /** Receives the next moment to show, or null to close. */
  onChange: (moment: MomentView | null) => void;
}

const STEPS_BY_KEY: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};

/** A trip's moments in full screen, one at a time. */
export function MomentDialog({view, moment, onChange}: MomentDialogProps): ReactElement {
  const {units} = useViewer();
  const dialog = useRef<HTMLDialogElement>(null);
  const {moments} = view;
  const index = moments.findIndex(({id}) => id === moment.id);
  const hasOthers = moments.length > 1;
  useEffect(() => dialog.current?.showModal(), []);

  function moveBy(step: number): void {
    onChange(moments[(index + step + moments.length) % moments.length]);
  }

  function handleKeyDown({key}: KeyboardEvent): void {
    moveBy(STEPS_BY_KEY[key] ?? 0);
  }

  return (
    <dialog
      ref={dialog}
      aria-label="Moments"
      onClose={() => onChange(null)}
      onKeyDownCapture={handleKeyDown}
      className="h-dvh max-h-none w-screen max-w-none bg-black">
      <ThemeScope scheme="dark" style={{height: '100%'}}>
        <View className="flex-row items-center justify-between py-2 pl-4 pr-2">
          <Text variant="caption">{`${index + 1} of ${moments.length}`}</Text>
          <IconButton icon={X} label="Close" onPress={() => dialog.current?.close()} />
        </View>
        {moment.imageUri ? (
          <img
            src={moment.imageUri}
            alt={describeMoment(moment)}
            className="min-h-0 flex-1 object-contain"
          />
        ) : (
          <div tabIndex={0} className="grid flex-1 place-items-center overflow-y-auto p-6">
            <Text variant="header" className="max-w-full text-center lg:max-w-2xl">
              {moment.caption || describeMoment(moment)}
            </Text>
          </div>
        )}
        <View className="flex-row items-center gap-2 p-2 pb-4">
          {hasOthers && (
            <IconButton icon={ChevronLeft} label="Previous" onPress={() => moveBy(-1)} />
          )}
          <View className="flex-1">
            {moment.imageUri && <Text className="text-center">{moment.caption}</Text>}
            <Text variant="caption" className="text-center">
              {describeMomentLocation(moment, view, units)}
            </Text>
          </View>
          {hasOthers && <IconButton icon={ChevronRight} label="Next" onPress={() => moveBy(1)} />}
        </View>
      </ThemeScope>
    </dialog>
  );
}
