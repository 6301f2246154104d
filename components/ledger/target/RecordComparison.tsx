import type { ReactElement } from 'react';
import { isoDate } from '@/core/common/dates';
import type { AgainstRecord } from '@/core/ledger/target/againstRecord';
import { afterFeesText, pointsFigure } from '@/components/portfolios/figures';
import { Card } from '@/components/ui/Card';
import { FactList, FactStrip } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint, Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

export function RecordComparison({ comparison }: { comparison: AgainstRecord | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('target.against.title')}>
        {comparison && (
          <FinePrint>{t('portfolio.ran', { from: isoDate(comparison.from), to: isoDate(comparison.to) })}</FinePrint>
        )}
      </SectionTitle>
      <Card>
        {comparison ? (
          <>
            <FactStrip
              kind="feature"
              facts={[
                { label: t('target.against.mine'), ...percentChange(comparison.mine) },
                { label: t('target.against.portfolio'), ...percentChange(comparison.portfolio) },
              ]}
            />
            <FinePrint align="right">{afterFeesText(t, comparison.portfolioAfterFees)}</FinePrint>
            <FactList
              facts={[
                { label: t('target.against.gap'), ...pointsFigure(t, comparison.mine - comparison.portfolio) },
                { label: t('target.against.fees'), ...pointsFigure(t, comparison.fees) },
                {
                  label: t('target.against.rest'),
                  note: t('target.against.restNote'),
                  ...pointsFigure(t, comparison.rest),
                },
              ]}
            />
          </>
        ) : (
          <Text tone="supporting">{t('target.against.notYet')}</Text>
        )}
      </Card>
    </>
  );
}
