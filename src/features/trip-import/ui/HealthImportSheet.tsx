import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import type {HealthImporter} from '../model/useHealthImport';
import {HealthImportSummary} from './HealthImportSummary';

function ImportStatus({step, start}: HealthImporter): ReactElement {
  if (step.kind === 'importing') {
    const {doneCount, totalCount} = step;
    return (
      <>
        <Text color="foregroundMuted">
          {totalCount > 0 ? `Workout ${doneCount + 1} of ${totalCount}` : 'Looking for workouts'}
        </Text>
        <ProgressBar label="Importing workouts" fraction={doneCount / Math.max(1, totalCount)} />
      </>
    );
  }
  if (step.kind !== 'done') {
    return (
      <ErrorState
        title="We couldn't read Apple Health"
        message="Keep your phone unlocked and try again."
        onRetry={start}
      />
    );
  }
  return step.outcomes.length > 0 || step.wasCancelled ? (
    <HealthImportSummary outcomes={step.outcomes} />
  ) : (
    <EmptyState
      icon={HeartPulse}
      title="No workouts found"
      message="If you have walks, runs or hikes, let Wayvolt read Workouts and Workout Routes in the Health app's privacy settings."
    />
  );
}

export function HealthImportSheet({importer}: {importer: HealthImporter}): ReactElement {
  const isImporting = importer.step.kind === 'importing';
  return (
    <Sheet
      isOpen={importer.step.kind !== 'idle'}
      title="Apple Health"
      onClose={importer.close}
      footer={
        <Button
          label={isImporting ? 'Cancel' : 'Done'}
          variant={importer.step.kind === 'done' ? 'primary' : 'secondary'}
          onPress={isImporting ? importer.cancel : importer.close}
        />
      }>
      <ImportStatus {...importer} />
    </Sheet>
  );
}
