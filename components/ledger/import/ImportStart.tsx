import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PastImport } from '@/core/ledger/import/history';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTrades } from '@/hooks/ledger/useTrades';
import { usePastImports } from '@/hooks/ledger/moveIn/usePastImports';
import { importedText } from '@/locales/text/importing';
import { localDateTime } from '@/locales/text/times';
import { DataFrame } from '../../frame/DataFrame';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ItemLine } from '../../ui/ItemLine';
import { Menu, MenuRow } from '../../ui/Menu';
import { Notice } from '../../ui/Notice';
import { PillRow } from '../../ui/Pill';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { LedgerScreen } from '../LedgerScreen';
import { SyncTag } from '../SyncTag';
import { useLedgerExport } from '@/hooks/ledger/useLedgerExport';
import { ImportSource, type ImportSourceProps } from './ImportSource';
import { Progress } from './Progress';
import { UndoImportButton } from './UndoImportButton';

function tradeCountOf({ trades, replacedTrades }: PastImport): number {
  return trades.length + replacedTrades.length;
}

function JustImported({ past, unsyncedCount }: { past: PastImport; unsyncedCount: number }): ReactElement {
  const { t } = useTranslation();
  const total = tradeCountOf(past);
  const sent = { done: Math.max(0, total - unsyncedCount), total };
  return (
    <Notice tone="good" text={importedText(t, past)}>
      {unsyncedCount > 0 && <Progress label={t('importing.step.syncing', sent)} {...sent} />}
      <PillRow>
        <Button label={t('trade.gone.action')} onPress={() => router.dismissTo('/ledger')} />
        <UndoImportButton past={past} />
      </PillRow>
    </Notice>
  );
}

/** `doneAtMs` names the import that the user has just made. */
export function ImportStart({
  doneAtMs,
  ...sourceProps
}: ImportSourceProps & { doneAtMs: number | null }): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading, hasFailed } = useTrades();
  const exporting = useLedgerExport();
  const source = useUndatedData({ data, isLoading, hasFailed: hasFailed && !data });
  const imports = usePastImports(data);
  const done = imports.find(({ atMs }) => atMs === doneAtMs);
  const earlier = imports.filter((past) => past !== done);
  return (
    <LedgerScreen title={t('importing.title')}>
      <DataFrame
        hasNoFigures
        source={source}
        skeleton={['control', 'chart']}
        tags={<SyncTag ledger={data && { ...data, syncHasFailed: hasFailed }} />}
      >
        {({ unsyncedCount }) => (
          <>
            {done && <JustImported past={done} unsyncedCount={hasFailed ? 0 : unsyncedCount} />}
            <ImportSource {...sourceProps} />
            {earlier.length > 0 && <SectionTitle title={t('importing.past')} />}
            {earlier.map((past) => (
              <Card key={past.atMs}>
                <ItemLine
                  tileIcon={{ icon: 'download', tone: 'accent' }}
                  title={t('accounts.tradeCount', { count: tradeCountOf(past) })}
                  detail={localDateTime(past.atMs)}
                >
                  <UndoImportButton past={past} />
                </ItemLine>
              </Card>
            ))}
            <SectionTitle title={t('importing.format.title')} />
            <Text tone="supporting">{t('importing.format.body')}</Text>
            <Menu>
              <MenuRow
                icon="file-text"
                label={t('importing.template')}
                onPress={() => exporting.run({ trades: [], accounts: [] })}
              />
              <MenuRow
                icon="edit-3"
                label={t('addHoldings.title')}
                detail={t('addHoldings.intro.title')}
                onPress={() => router.push('/ledger/add-holdings')}
              />
              <MenuRow
                icon="check-square"
                label={t('platformCheck.title')}
                onPress={() => router.push('/ledger/check')}
              />
            </Menu>
          </>
        )}
      </DataFrame>
    </LedgerScreen>
  );
}
