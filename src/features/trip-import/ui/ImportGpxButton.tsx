import FileDown from 'lucide-react-native/icons/file-down';
import type {ReactElement} from 'react';
import {IconButton} from '@/shared/ui/IconButton';
import {useGpxImport} from '../model/useGpxImport';
import {GpxImportSheet} from './GpxImportSheet';

export function ImportGpxButton(): ReactElement {
  const importer = useGpxImport();
  return (
    <>
      <IconButton icon={FileDown} label="Import GPX" onPress={importer.pickFile} />
      <GpxImportSheet importer={importer} />
    </>
  );
}
