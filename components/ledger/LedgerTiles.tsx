import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useLedgerExport } from '@/hooks/ledger/useLedgerExport';
import { useTrades } from '@/hooks/ledger/useTrades';
import { TileStrip } from '../ui/TileStrip';

const FOR_TRADES = [
  { title: 'realReturn.short', path: '/ledger/return', tileIcon: { icon: 'trending-up', tone: 'accent' } },
  { title: 'profitCalendar.short', path: '/ledger/calendar', tileIcon: { icon: 'calendar', tone: 'warning' } },
  { title: 'lookThrough.title', path: '/ledger/look-through', tileIcon: { icon: 'pie-chart', tone: 'paid' } },
  { title: 'backtest.held.short', path: '/ledger/backtest', tileIcon: { icon: 'activity', tone: 'accent' } },
  { title: 'platformCheck.short', path: '/ledger/check', tileIcon: { icon: 'check-square', tone: 'good' } },
  { title: 'addHoldings.short', path: '/ledger/add-holdings', tileIcon: { icon: 'edit-3', tone: 'accent' } },
  { title: 'exporting.short', path: null, tileIcon: { icon: 'upload', tone: 'information' } },
] as const;

const FOR_ANYONE = [
  { title: 'importing.short', path: '/ledger/import', tileIcon: { icon: 'download', tone: 'accent' } },
  { title: 'target.short', path: '/ledger/target', tileIcon: { icon: 'target', tone: 'accent' } },
  { title: 'plans.short', path: '/ledger/plans', tileIcon: { icon: 'repeat', tone: 'paid' } },
  { title: 'accounts.title', path: '/ledger/accounts', tileIcon: { icon: 'briefcase', tone: 'information' } },
  { title: 'alerts.short', path: '/alerts', tileIcon: { icon: 'bell', tone: 'warning' } },
] as const;

/** `account` is the one that the ledger is narrowed to, which the screens that it opens keep. */
export function LedgerTiles({ account }: { account: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const ledger = useTrades().data;
  const exporting = useLedgerExport();
  if (!ledger) return null;
  const tiles = [...(ledger.trades.length > 0 ? FOR_TRADES : []), ...FOR_ANYONE].map(({ title, path, tileIcon }) => ({
    label: t(title),
    tileIcon,
    onPress: () => (path ? router.push({ pathname: path, params: { account } }) : exporting.run(ledger)),
  }));
  return <TileStrip tiles={tiles} />;
}
