import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DailyRevenueChart } from '../../components/charts/DailyRevenueChart';
import { DayChips } from '../../components/forms/DayChips';
import { useToday } from '../../components/hooks/useToday';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { SecondaryText, Text } from '../../components/ui/Text';
import { MAX_CHARTED_SELLERS } from '../../domain/chartSegments';
import { isEventOnDate } from '../../domain/events';
import type { DayFilter } from '../../domain/types';
import { useAppDispatch, useFocusedSelector } from '../../state/hooks';
import { selectEvent, selectSaleDates } from '../../state/selectors/openEvent';
import { exportSales } from '../../state/thunks/sharing';
import { useAppNavigation } from '../routes';
import { IncompleteTotalsBanner } from '../shared/UnreadableRecordBanners';
import { useExport } from '../shared/useExport';
import { RevenueCards } from './components/RevenueCards';
import { SellerRevenueCard } from './components/SellerRevenueCard';
import { TopItems } from './components/TopItems';
import { useReport } from './useReport';

export function ReportsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const event = useFocusedSelector(selectEvent);
  const saleDates = useFocusedSelector(selectSaleDates);
  const [day, setDay] = useState<DayFilter>(null);
  const report = useReport(day);
  const [runExport, isExporting] = useExport();
  const hasSales = report.saleCount > 0;

  const actions = (
    <Columns>
      <Button
        flex={1}
        isSmall
        icon="weather-sunset"
        label={t('endOfDay.title')}
        onPress={() => navigation.navigate('EndOfDay', { day })}
      />
      <Button
        flex={1}
        isSmall
        variant="secondary"
        icon="export-variant"
        label={t('reports.export')}
        isDisabled={!hasSales}
        isBusy={isExporting}
        onPress={() => runExport(() => dispatch(exportSales(day)))}
      />
    </Columns>
  );

  return (
    <Screen header={<Header title={t('tabs.Reports')} subtitle={event.name} />}>
      <ScrollBody>
        <DayChips
          dates={isEventOnDate(event, today) ? [...saleDates, today] : saleDates}
          selectedDay={day}
          onSelect={setDay}
        />
        <IncompleteTotalsBanner />
        {hasSales ? (
          <>
            <RevenueCards report={report} />
            {actions}
            <SellerRevenueCard totals={report.sellerTotals} day={day} />
            <Card>
              <Text role="heading" variant="heading">
                {t('reports.revenueByDay')}
              </Text>
              <DailyRevenueChart
                days={report.days}
                chartedSellers={report.sellerTotals
                  .slice(0, MAX_CHARTED_SELLERS)
                  .map(total => total.seller)}
              />
              {report.sellerTotals.length > MAX_CHARTED_SELLERS && (
                <SecondaryText align="center">{t('reports.otherSellersNote')}</SecondaryText>
              )}
            </Card>
            <TopItems items={report.topItems} />
          </>
        ) : (
          <>
            <EmptyState
              icon="chart-box-outline"
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
            {actions}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
