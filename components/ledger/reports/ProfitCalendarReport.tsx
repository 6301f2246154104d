import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { quartersOf, SPAN_LENGTHS, WEEKDAYS, weeksOf, type ProfitCalendar } from '@/core/ledger/reports/profitCalendar';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { FactList } from '@/components/ui/figures/Facts';
import { moneyChange } from '@/components/ui/figures/figures';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { FittedText } from '@/components/ui/figures/FittedText';
import { DayProfits } from './DayProfits';
import { ProfitGrid } from './ProfitGrid';

/** A page is a month of days, or a year of months. */
const PAGES = ['month', 'year'] as const;

export function ProfitCalendarReport({
  calendar,
  ledger,
}: {
  calendar: ProfitCalendar;
  ledger: LedgerView;
}): ReactElement {
  const { t } = useTranslation();
  const [paging, setPaging] = useState<(typeof PAGES)[number]>('month');
  // A year, a month or a day. The screen shows its last day with a figure.
  const [wanted, setWanted] = useState('');
  const dates = [...calendar.day.keys()];
  const date = dates.findLast((each) => each.startsWith(wanted)) ?? dates[dates.length - 1];
  const [pages, page] = [[...calendar[paging].keys()], date.slice(0, SPAN_LENGTHS[paging])];
  const [earlier, later] = [pages[pages.indexOf(page) - 1], pages[pages.indexOf(page) + 1]];

  const monthName = (month: string): string => t('profitCalendar.months').split(' ')[Number(month.slice(-2)) - 1];
  const title = t(`profitCalendar.pageTitle.${paging}`, {
    year: date.slice(0, SPAN_LENGTHS.year),
    month: monthName(date.slice(0, SPAN_LENGTHS.month)),
  });
  const total = moneyChange(calendar[paging].get(page) ?? null);
  const lateCount = ledger.holdings.filter(({ unitsE2, navDate }) => unitsE2 > 0 && navDate && navDate < date).length;
  function openMonth(month: string): void {
    setWanted(month);
    setPaging('month');
  }

  return (
    <>
      <Choice
        label={t('profitCalendar.title')}
        options={PAGES}
        labelOf={(each) => t(`profitCalendar.paging.${each}`)}
        value={paging}
        onChange={setPaging}
      />
      <Card>
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('profitCalendar.earlier')}
            isDisabled={!earlier}
            onPress={() => setWanted(earlier)}
          />
          <View accessible role="group" aria-label={`${title}: ${total.text}`} style={styles.total}>
            <Text kind="note" tone="supporting" align="center">
              {title}
            </Text>
            <FittedText kind="feature" tone={total.tone} align="center">
              {total.text}
            </FittedText>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('profitCalendar.later')}
            isDisabled={!later}
            onPress={() => setWanted(later)}
          />
        </View>
        {paging === 'year' ? (
          <ProfitGrid rows={quartersOf(page)} profits={calendar.month} labelOf={monthName} onChoose={openMonth} />
        ) : (
          <>
            <ProfitGrid
              headings={WEEKDAYS.map((weekday) => t(`profitCalendar.weekday.${weekday}`))}
              rows={weeksOf(page)}
              profits={calendar.day}
              labelOf={(day) => String(Number(day.slice(-2)))}
              chosen={date}
              onChoose={setWanted}
            />
            <FactList facts={[{ label: date, ...moneyChange(calendar.day.get(date) ?? null) }]} />
            <DayProfits ledger={ledger} date={date} />
            {lateCount > 0 && (
              <Text kind="note" tone="faint">
                {t('profitCalendar.lateNavs', { count: lateCount })}
              </Text>
            )}
          </>
        )}
      </Card>
      <SectionTitle title={t('profitCalendar.byYear')} />
      <Card>
        <FactList
          facts={[
            ...[...calendar.year].reverse().map(([label, fen]) => ({ label, ...moneyChange(fen) })),
            calendar.undatedFen !== 0 && {
              label: t('profitCalendar.undated'),
              note: t('profitCalendar.undatedNote'),
              ...moneyChange(calendar.undatedFen),
            },
            { label: t('profitCalendar.total'), ...moneyChange(calendar.totalFen) },
          ]}
        />
      </Card>
      <MethodsButton topics={['profitCalendar', 'profit']} />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
});
