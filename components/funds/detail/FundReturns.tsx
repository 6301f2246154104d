import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RETURN_PERIODS } from '@/core/funds/fund';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/forms/Choice';
import { FactList } from '@/components/ui/Facts';
import { percentChange } from '@/components/ui/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';

const VIEWS = ['byPeriod', 'byYear'] as const;

export function FundReturns({ detail: { figures, years, profile } }: { detail: FundDetail }): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('byPeriod');
  // Ranks come from the nightly job, and belong only beside the returns that it ranked.
  const ranks = profile?.navDate === figures.navDate ? profile.ranks : null;
  const facts = {
    byPeriod: RETURN_PERIODS.map((period) => ({
      label: t(`period.${period}`),
      note: ranks?.[period] ? t('fund.rank', { ...ranks[period] }) : undefined,
      ...percentChange(figures[`return${period}`]),
    })),
    byYear: years.map(({ year, value, isPartial }) => ({
      label: year,
      note: isPartial ? t('fund.partYear') : undefined,
      ...percentChange(value),
    })),
  };
  return (
    <>
      <SectionTitle title={t('fund.returns')} />
      <Card>
        <Choice
          label={t('fund.returns')}
          options={VIEWS}
          labelOf={(option) => t(`fund.${option}`)}
          value={view}
          onChange={setView}
        />
        <FactList facts={facts[view]} />
      </Card>
    </>
  );
}
