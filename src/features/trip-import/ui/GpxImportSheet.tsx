import FileX from 'lucide-react-native/icons/file-x';
import type {ReactElement} from 'react';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';
import type {GpxImporter} from '../model/useGpxImport';
import {GpxReview} from './GpxReview';

function ImportAction({step, close, pickFile, save}: GpxImporter): ReactElement {
  if (step.kind === 'reading' || step.kind === 'saving') {
    return (
      <Button label="Cancel" variant="secondary" isDisabled={step.fraction === 1} onPress={close} />
    );
  }
  if (step.kind === 'failed') {
    return <Button label="Choose another file" onPress={pickFile} />;
  }
  return <Button label="Add to journal" onPress={save} />;
}

export function GpxImportSheet({importer}: {importer: GpxImporter}): ReactElement {
  const {step} = importer;
  return (
    <Sheet
      isOpen={step.kind !== 'idle'}
      title="Import GPX"
      onClose={importer.close}
      footer={<ImportAction {...importer} />}>
      {step.kind === 'reading' && (
        <>
          <Text color="foregroundMuted" numberOfLines={2}>{`Reading ${step.fileName}`}</Text>
          <ProgressBar label="Reading the file" fraction={step.fraction} />
        </>
      )}
      {step.kind === 'saving' && (
        <>
          <Text color="foregroundMuted">Adding the trip to your journal</Text>
          <ProgressBar label="Adding the trip" fraction={step.fraction} />
        </>
      )}
      {step.kind === 'failed' && (
        <Banner
          icon={FileX}
          color="destructive"
          title="We couldn't import this file"
          message={step.message}
        />
      )}
      {step.kind === 'review' && (
        <GpxReview
          draft={step.draft}
          duplicate={importer.duplicate}
          onSelectActivity={importer.selectActivity}
        />
      )}
    </Sheet>
  );
}
