import { useMemo } from 'react';
import { calculateReport, type Report } from '../../domain/reports';
import type { DayFilter } from '../../domain/types';
import { useFocusedSelector } from '../../state/hooks';
import { selectSales, selectSellers } from '../../state/selectors/openEvent';

export function useReport(day: DayFilter): Report {
  const sales = useFocusedSelector(selectSales);
  const sellers = useFocusedSelector(selectSellers);
  return useMemo(() => calculateReport(sales, sellers, day), [sales, sellers, day]);
}
