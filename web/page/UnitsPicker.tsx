import type {ReactElement} from 'react';
import {ChoiceChips} from '@/shared/ui/ChoiceChips';
import {useViewer} from './ViewerProvider';

const UNIT_CHOICES = [
  {value: 'metric', label: 'km'},
  {value: 'imperial', label: 'mi'},
] as const;

export function UnitsPicker(): ReactElement {
  const {units, setUnits} = useViewer();
  return <ChoiceChips label="Units" choices={UNIT_CHOICES} value={units} onChange={setUnits} />;
}
