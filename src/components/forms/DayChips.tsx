import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { DayFilter, LocalDate } from '../../domain/types';
import { useFormatters } from '../../i18n/hooks';
import { spacing } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

/** Beyond this count the latest day would be off screen, so it is listed first. */
const MAX_CHRONOLOGICAL_DAYS = 2;

interface DayChipsProps {
  /** `selectedDay` is added when it is not among them. */
  dates: LocalDate[];
  hasAllDays?: boolean;
  selectedDay: DayFilter;
  onSelect(day: DayFilter): void;
}

export function DayChips({ dates, hasAllDays = true, selectedDay, onSelect }: DayChipsProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const sortedDates = [...new Set(selectedDay === null ? dates : [...dates, selectedDay])].sort();
  if (sortedDates.length > MAX_CHRONOLOGICAL_DAYS) {
    sortedDates.reverse();
  }
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('dayFilter.label')}
      data={hasAllDays ? [null, ...sortedDates] : sortedDates}
      keyExtractor={day => day ?? 'all'}
      renderItem={({ item: day }) => (
        <Chip
          label={day === null ? t('dayFilter.allDays') : formatDay(day)}
          isSelected={day === selectedDay}
          onPress={() => onSelect(day)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
