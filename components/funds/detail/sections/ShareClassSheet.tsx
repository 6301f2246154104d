import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatMoney } from '@/core/common/format';
import type { ShareClassFees } from '@/core/funds/analysis/shareClassCosts';
import type { Fund } from '@/core/funds/fund';
import { shareClassOf } from '@/core/funds/names';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useShareClassCosts } from '@/hooks/funds/useShareClassCosts';
import { daysHeldText } from '@/locales/text/figures';
import { openFund } from '@/components/links';
import { Sheet } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '@/components/ui/Notice';
import { FinePrint } from '@/components/ui/Text';

/** Which of a fund's share classes costs least for an amount and a holding time, and the days on which that changes. */
export function ShareClassSheet({
  title,
  fund,
  onClose,
}: {
  title: string;
  fund: Fund;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { entry, change, errors, ranges, costs, unpriced } = useShareClassCosts(fund);
  const [cheapest, next] = [costs.at(0), costs.at(1)];
  function classText({ name, code }: ShareClassFees): string {
    const letter = shareClassOf(name);
    return `${letter.length === 1 ? t('funds.classLetter', { letter }) : letter} ${code}`.trim();
  }
  const field = (name: 'amount' | 'days'): ReactElement => (
    <View style={styles.half}>
      <TextField
        inSheet
        label={t(`shareClass.${name}`)}
        keyboardType={name === 'days' ? 'number-pad' : 'decimal-pad'}
        value={entry[name]}
        error={errors[name]}
        onChangeText={(text) => change({ [name]: text })}
      />
    </View>
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {unpriced.length > 0 && (
        <Notice tone="information" text={t('shareClass.unpriced', { names: unpriced.map(classText).join(', ') })} />
      )}
      {ranges.length > 0 && (
        <>
          <View style={styles.pair}>
            {field('amount')}
            {field('days')}
          </View>
          <CheckRow
            label={t('shareClass.listRate')}
            isChecked={entry.paysListRate}
            onChange={(paysListRate) => change({ paysListRate })}
          />
          {cheapest && next && (
            <Card>
              <Notice
                tone="good"
                text={t(cheapest.costFen === next.costFen ? 'shareClass.same' : 'shareClass.cheaper', {
                  name: classText(cheapest),
                  saving: formatMoney(next.costFen - cheapest.costFen, fund.currency ?? undefined),
                })}
              />
              <FactList
                facts={costs.map((each) => ({
                  label: classText(each),
                  note: each.buyStatus && each.buyStatus !== 'open' ? t(`costs.status.${each.buyStatus}`) : undefined,
                  text: formatMoney(each.costFen, fund.currency ?? undefined),
                }))}
              />
            </Card>
          )}
          <Card>
            <FactList
              facts={ranges.map(({ shareClass, fromDays, toDays }) => ({
                label: t('shareClass.cheapestFor', { held: daysHeldText(t, fromDays, toDays) }),
                text: classText(shareClass),
              }))}
            />
          </Card>
          <FinePrint>{t('shareClass.note')}</FinePrint>
        </>
      )}
      {cheapest && cheapest.code !== fund.code && (
        <Button
          look="outlined"
          label={t('shareClass.open', { name: classText(cheapest) })}
          onPress={() => {
            onClose();
            openFund(cheapest.code);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
});
