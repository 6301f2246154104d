import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { openMyTrades } from '../links';
import { LogEntryCard } from './LogEntryCard';

/** The log entry that a notice told of. */
export function OpenedEntry({ view }: { view: PortfolioView }): ReactElement | null {
  const { t } = useTranslation();
  const { openedEntry, record } = view;
  if (!openedEntry) return null;
  return (
    <LogEntryCard entry={openedEntry} view={view}>
      {openedEntry.seq < record.seq && (
        <Text kind="note" tone="warning">
          {t('portfolio.entry.notLatest')}
        </Text>
      )}
      {record.status === 'live' && (
        <Button icon="target" label={t('target.offer.open')} onPress={() => openMyTrades(record)} />
      )}
    </LogEntryCard>
  );
}
