import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EndFigure } from '@/components/ui/figures/Facts';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { isoDate } from '@/core/common/dates';
import { formatRate } from '@/core/common/format';
import { LONG_HELD } from '@/core/ledger/accounting/lots';
import type { LedgerAccount } from '@/core/ledger/model/account';
import type { LotStatus } from '@/core/ledger/reports/saleQuote';
import { useTranslation } from '@/hooks/common/useTranslation';
import { unitsText, withAccount } from '@/locales/text/trades';

interface LotRowProps {
  lot: LotStatus;
  accountId: string;
  accounts: readonly LedgerAccount[];
}

export function LotRow({ lot, accountId, accounts }: LotRowProps): ReactElement {
  const { t } = useTranslation();
  const { day, unitsE2, daysHeld, rateE8, nextStep, unlockDay } = lot;
  const age = day === LONG_HELD ? t('lots.longHeld') : t('lots.held', { date: isoDate(day), count: daysHeld });
  return (
    <Card>
      <ItemLine
        tileIcon={
          unlockDay === null
            ? { icon: 'layers', tone: rateE8 === 0 ? 'accent' : 'supporting' }
            : { icon: 'lock', tone: 'warning' }
        }
        title={unitsText(t, unitsE2)}
        detail={withAccount(t, age, { accountId }, accounts, '\n')}
      >
        <EndFigure label={t('lots.rate')} text={formatRate(rateE8)} />
      </ItemLine>
      {(nextStep || unlockDay !== null) && (
        <TagRow>
          {unlockDay !== null && (
            <Tag tone="warning" icon="lock" label={t('lots.locked', { date: isoDate(unlockDay) })} />
          )}
          {nextStep && (
            <Tag
              tone="accent"
              icon="trending-down"
              label={t('lots.falls', { rate: formatRate(nextStep.rateE8), date: isoDate(nextStep.day) })}
            />
          )}
        </TagRow>
      )}
    </Card>
  );
}
