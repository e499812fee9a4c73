import type {MomentView} from '@/domain/trips/tripView';
import {addTextMoment, deleteMoment} from '@/entities/moment/model/momentWrites';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';

/** Each action resolves with whether it was carried out. */
interface MomentActions {
  addNote: (text: string) => Promise<boolean>;
  saveCaption: (moment: MomentView, caption: string) => Promise<boolean>;
  confirmDeletion: (moment: MomentView) => Promise<boolean>;
}

export function useMomentActions(tripId: string): MomentActions {
  const container = useAppContainer();
  const {moments} = container.repositories;
  const {parts} = useTrip(tripId);
  const runSave = useSaveAction();
  const confirm = useConfirm();
  return {
    addNote: caption =>
      runSave(
        addTextMoment(container, {
          tripId: parts[parts.length - 1].id,
          kind: 'note',
          caption,
          placement: null,
        }),
      ),
    saveCaption: ({id}, caption) => runSave(moments.update(id, {caption})),
    async confirmDeletion({id, kind}) {
      const isConfirmed = await confirm({
        title: `Delete this ${kind}?`,
        message: "It is removed from the trip. You can't undo this.",
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      const record = moments.get(id);
      return isConfirmed && record !== undefined && runSave(deleteMoment(container, record));
    },
  };
}
