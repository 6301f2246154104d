import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FundTrendLine } from '@/components/funds/FundTrendLine';
import { openHolding } from '@/components/links';
import { FigureColumn } from '@/components/ui/figures/FigureColumn';
import { percentChange } from '@/components/ui/figures/figures';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/scales';
import { formatMoneyChange, HIDDEN_AMOUNT } from '@/core/common/format';
import { biggestMovers } from '@/core/ledger/reports/holdingList';
import type { Ledger } from '@/core/ledger/reports/holdings';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSettings } from '@/stores/user/settings';

const MAX_MOVERS = 3;

/** The holdings that made or lost the most on the ledger's day. */
export function Movers({ ledger }: { ledger: Ledger }): ReactElement | null {
  const { t } = useTranslation();
  const hidesAmounts = useSettings((settings) => settings.hidesAmounts);
  const movers = biggestMovers(ledger, MAX_MOVERS);
  if (movers.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('home.movers')}>
        <FinePrint>{ledger.day?.date}</FinePrint>
      </SectionTitle>
      <Card>
        {movers.map(({ fund, move, dayReturn, currency }) => (
          <Touchable key={fund.code} onPress={() => openHolding(fund.code)}>
            <FundTrendLine
              name={fund.name}
              detail={move?.estimated ? `${fund.code} · ${t('ledger.estimate')}` : fund.code}
              fund={fund}
            >
              <FigureColumn
                figure={percentChange(dayReturn)}
                detail={hidesAmounts ? HIDDEN_AMOUNT : formatMoneyChange(move?.changeFen ?? null, currency)}
                align="right"
                style={styles.figure}
              />
            </FundTrendLine>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { width: size.row },
});
