import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/scales';
import { formatMoney, formatPercent, formatWhole, MISSING } from '@/core/common/format';
import type { ChartedPeriod } from '@/core/funds/analysis/fundPeriod';
import type { Fund } from '@/core/funds/fund';
import { valuesOn } from '@/core/market/growth';
import { MIN_DAILY_VALUES, performanceOf } from '@/core/market/risk';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { useMyHolding } from '@/hooks/funds/useMyFunds';
import { refreshShownData } from '@/lib/common/queries';
import { sizeText } from '@/locales/text/figures';
import { openHolding } from '@/components/links';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactStrip } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

function managersText(t: TFunction, managers: Fund['managers']): string {
  if (managers.length <= 1) return managers.at(0)?.name ?? MISSING;
  return t('fund.andOthers', { name: managers[0].name, others: managers.length - 1 });
}

function MyHolding({ code }: { code: string }): ReactElement | null {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const holding = useMyHolding(code);
  if (!holding) return null;
  const { text, tone } = percentChange(holding.totalReturn);
  return (
    <Touchable onPress={() => openHolding(code)} style={[styles.holding, { borderColor: hairline }]}>
      <Icon name="briefcase" tone="accent" size="small" />
      <Text kind="label" style={styles.value}>
        {t('fund.youHold', { value: formatMoney(holding.marketValueFen, holding.currency) })}
      </Text>
      <Text kind="label" tone={tone}>
        {text}
      </Text>
      <Icon name="chevron-right" tone="faint" />
    </Touchable>
  );
}

/** The score, the charted period's drawdown and the manager, over what the user holds of the fund. */
export function FundSummary({
  detail,
  charted: { days },
}: {
  detail: FundDetail;
  charted: ChartedPeriod;
}): ReactElement {
  const { t } = useTranslation();
  const { fund, profile, isProfileLoading, growth } = detail;
  const drawdown = days.length < MIN_DAILY_VALUES ? null : performanceOf(valuesOn(growth, days)).maxDrawdown;
  return (
    <>
      {!profile && !isProfileLoading && (
        <Notice tone="warning" text={t('fund.noProfile')}>
          <Button look="plain" icon="refresh-cw" label={t('common.tryAgain')} onPress={() => void refreshShownData()} />
        </Notice>
      )}
      <Card style={styles.card}>
        <FactStrip
          kind="row"
          facts={[
            { label: t('score.title'), text: formatWhole(profile?.score ?? null) },
            fund.type === 'money'
              ? { label: t('fund.size'), text: sizeText(t, profile?.sizeBn ?? null) }
              : { label: t('fund.periodDrawdown'), text: formatPercent(drawdown) },
            { label: t('manager.title'), text: managersText(t, profile?.managers ?? []) },
          ]}
        />
        <MyHolding code={fund.code} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingVertical: space.m },
  holding: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginBottom: -space.m,
    borderTopWidth: size.border,
  },
  value: { flex: 1 },
});
