import {useMemo, useState} from 'react';
import {computeInsights, listTripYears, type Insights} from '@/domain/insights/computeInsights';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';

interface InsightsModel {
  /** The years that have trips, latest first. */
  years: number[];
  /** Null is all time. */
  year: number | null;
  selectYear: (year: number | null) => void;
  insights: Insights;
}

/** Shows the latest year until the user picks a period, and again if that year loses its trips. */
export function useInsights(): InsightsModel {
  const trips = useRecords(useRepositories().trips);
  const years = useMemo(() => listTripYears(trips), [trips]);
  const [selectedYear, selectYear] = useState<number | null>();
  const year =
    selectedYear === null
      ? null
      : (years.find(other => other === selectedYear) ?? years[0] ?? null);
  const insights = useMemo(() => computeInsights(trips, year), [trips, year]);
  return {years, year, selectYear, insights};
}
