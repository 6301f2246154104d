import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import type { Tone } from '@/constants/palettes';
import { formatRate, MISSING } from '@/core/common/format';
import { discountedRateE8 } from '@/core/funds/fees';
import type { Fund } from '@/core/funds/fund';
import { shareClassOf } from '@/core/funds/names';
import { rateE8Of, termsOf, type BuyStatus, type SellFeeStep } from '@/core/funds/terms';
import { useTranslation } from '@/hooks/common/useTranslation';
import { daysHeldText } from '@/locales/text/figures';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import type { Fact } from '@/components/ui/figures/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { FinePrint } from '@/components/ui/Text';
import { ShareClassSheet } from './ShareClassSheet';

const STATUS_TONES: Record<BuyStatus, Tone> = {
  open: 'accent',
  limited: 'warning',
  closed: 'danger',
  exchange: 'information',
};

function sellingFacts(t: TFunction, schedule: readonly SellFeeStep[] | null): Fact[] {
  if (!schedule) return [{ label: t('costs.selling'), text: MISSING }];
  if (schedule.length === 1) return [{ label: t('costs.selling'), text: formatRate(schedule[0].rateE8) }];
  return schedule.map(({ fromDays, rateE8 }, step) => {
    const next = schedule.at(step + 1);
    return {
      label: t('costs.sellingAfter', { held: daysHeldText(t, fromDays, next ? next.fromDays - 1 : null) }),
      text: formatRate(rateE8),
    };
  });
}

/** "A or C?" for a family of two lettered classes. */
function classQuestion(t: TFunction, profile: Fund): string {
  const letters = [profile, ...profile.otherClasses].map(({ name }) => shareClassOf(name)).sort();
  const areTwoLetters = letters.length === 2 && letters.every((letter) => letter.length === 1);
  return areTwoLetters ? t('shareClass.either', { first: letters[0], second: letters[1] }) : t('shareClass.which');
}

export function FundCosts({ profile }: { profile: Fund }): ReactElement {
  const { t } = useTranslation();
  const [isComparing, setIsComparing] = useState(false);
  const { buyRateE8, sellSchedule, lockDays, buyStatus } = termsOf(profile);
  const { yearlyFeePct, otherClasses } = profile;
  const question = classQuestion(t, profile);
  return (
    <>
      <SectionTitle title={t('costs.title')}>
        {buyStatus && <Tag tone={STATUS_TONES[buyStatus]} label={t(`costs.status.${buyStatus}`)} />}
      </SectionTitle>
      <Card>
        <FactList
          facts={[
            {
              label: t('costs.buying'),
              text: formatRate(buyRateE8 && discountedRateE8(buyRateE8)),
              note: buyRateE8 ? t('costs.discounted', { rate: formatRate(buyRateE8) }) : undefined,
            },
            ...sellingFacts(t, sellSchedule),
            {
              label: t('costs.yearly'),
              text: formatRate(yearlyFeePct && rateE8Of(yearlyFeePct)),
              note: t('costs.yearlyNote'),
            },
            lockDays > 0 && {
              label: t('costs.lock'),
              text: t('costs.days', { count: lockDays }),
              note: t('costs.lockNote'),
              tone: 'warning',
            },
          ]}
        />
        {[buyRateE8, sellSchedule, yearlyFeePct].includes(null) && <FinePrint>{t('costs.lacking')}</FinePrint>}
        {buyStatus === null && <FinePrint>{t('costs.noStatus')}</FinePrint>}
        {otherClasses.length > 0 && (
          <Button look="outlined" icon="git-branch" label={question} onPress={() => setIsComparing(true)} />
        )}
      </Card>
      {isComparing && <ShareClassSheet title={question} fund={profile} onClose={() => setIsComparing(false)} />}
    </>
  );
}
