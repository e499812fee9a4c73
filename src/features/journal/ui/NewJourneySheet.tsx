import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {formatDateRange} from '@/domain/format/dates';
import {formatCount, joinMeasurement, measureDistance} from '@/domain/format/measurements';
import {summarizeJourney} from '@/domain/journeys/journey';
import type {Trip} from '@/domain/trips/trip';
import {journeyFormSchema} from '@/domain/trips/tripForms';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {saveJourney} from '@/entities/trip/model/journeyWrites';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {createId} from '@/shared/lib/createId';
import {useSaveAction} from '@/shared/lib/useSaveAction';
import {useSheetForm} from '@/shared/lib/useSheetForm';
import {Button} from '@/shared/ui/Button';
import {FormField} from '@/shared/ui/FormField';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';

interface NewJourneySheetProps {
  /** The sheet is open while this is not null. */
  parts: Trip[] | null;
  onCreated: (journeyId: string) => void;
  onClose: () => void;
}

export function NewJourneySheet({parts, onCreated, onClose}: NewJourneySheetProps): ReactElement {
  const container = useAppContainer();
  const runSave = useSaveAction();
  const units = useUnits();
  const summary = parts && summarizeJourney(parts);
  const {control, handleSubmit, formState} = useSheetForm(
    yupResolver(journeyFormSchema),
    parts !== null,
    () => ({title: summary ? `Journey of ${formatDateRange(summary, {hasYear: false})}` : ''}),
  );
  const submitJourney = handleSubmit(async ({title}) => {
    const id = createId();
    if (parts && (await runSave(saveJourney(container, {id, title}, parts)))) {
      onCreated(id);
    }
  });

  return (
    <Sheet
      isOpen={parts !== null}
      title="New journey"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Create journey" isBusy={formState.isSubmitting} onPress={submitJourney} />
      }>
      {parts && summary && (
        <Text color="foregroundMuted">
          {formatCount(parts.length, 'trip')},{' '}
          {joinMeasurement(measureDistance(summary.distanceM, units))} in all. The journey starts
          private, and you can split it again at any time.
        </Text>
      )}
      <FormField
        control={control}
        name="title"
        label="Title"
        selectTextOnFocus
        onSubmitEditing={submitJourney}
      />
    </Sheet>
  );
}
