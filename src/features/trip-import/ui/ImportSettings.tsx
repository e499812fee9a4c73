import FileDown from 'lucide-react-native/icons/file-down';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type {ReactElement} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {useGpxImport} from '../model/useGpxImport';
import {useHealthImport} from '../model/useHealthImport';
import {GpxImportSheet} from './GpxImportSheet';
import {HealthImportSheet} from './HealthImportSheet';

export function ImportSettings(): ReactElement {
  const {healthSource} = useServices();
  const gpxImporter = useGpxImport();
  const healthImporter = useHealthImport();
  return (
    <Section title="Import">
      {healthSource.isAvailable() && (
        <ListRow
          icon={HeartPulse}
          title="Import from Apple Health"
          subtitle="Walks, runs and hikes with a route"
          onPress={healthImporter.start}
        />
      )}
      <ListRow
        icon={FileDown}
        title="Import a GPX file"
        subtitle="From a watch, a bike computer or another app"
        onPress={gpxImporter.pickFile}
      />
      <GpxImportSheet importer={gpxImporter} />
      <HealthImportSheet importer={healthImporter} />
    </Section>
  );
}
