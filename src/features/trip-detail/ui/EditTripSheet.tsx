import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import type {Trip} from '@/domain/trips/trip';
import {tripFormSchema} from '@/domain/trips/tripForms';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useSheetForm} from '@/shared/lib/useSheetForm';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Sheet} from '@/shared/ui/sheet/Sheet';

interface EditTripSheetProps {
  trip: Trip;
  isOpen: boolean;
  onClose: () => void;
}

export function EditTripSheet({trip, isOpen, onClose}: EditTripSheetProps): ReactElement {
  const {trips} = useRepositories();
  const runSave = useSaveAction();
  const {control, handleSubmit, formState} = useSheetForm(
    yupResolver(tripFormSchema),
    isOpen,
    () => ({
      title: trip.title,
      notes: trip.notes,
    }),
  );
  const {isDirty, isSubmitting, dirtyFields} = formState;
  const saveChanges = handleSubmit(async ({title, notes}) => {
    // An untouched field is left out, so that it cannot overwrite an edit that synced meanwhile.
    const changes = {...(dirtyFields.title && {title}), ...(dirtyFields.notes && {notes})};
    if (await runSave(trips.update(trip.id, changes))) {
      onClose();
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      title="Title and notes"
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Save" isBusy={isSubmitting} onPress={saveChanges} />}>
      <FormField control={control} name="title" label="Title" />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        multiline
        placeholder="What do you want to remember?"
      />
    </Sheet>
  );
}
