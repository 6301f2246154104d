import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ComparatorChoice, ComparatorKind } from '@/hooks/funds/useComparator';
import { useValuations } from '@/hooks/market/useGauges';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { NoDataYet } from '@/components/frame/NoDataYet';
import { Sheet } from '@/components/onDemand';
import { Choice } from '@/components/ui/forms/Choice';
import { FinePrint } from '@/components/ui/Text';

interface IndexSheetProps {
  value: string;
  onPick: (code: string) => void;
  onClose: () => void;
}

function IndexSheet({ value, onPick, onClose }: IndexSheetProps): ReactElement {
  const { t } = useTranslation();
  const source = useValuations();
  const names = new Map(source.data?.map(({ indexCode, name }) => [indexCode, name]));
  return (
    <Sheet title={t('fund.chooseIndex')} onClose={onClose}>
      {source.data === undefined && <DataPlaceholder source={source} skeleton={['control', 'control']} />}
      {source.data === null && <NoDataYet />}
      {source.data && (
        <Choice
          look="wrapped"
          label={t('fund.chooseIndex')}
          options={[...names.keys()].sort()}
          labelOf={(code) => names.get(code) ?? code}
          value={value}
          onChange={(code) => {
            onClose();
            onPick(code);
          }}
        />
      )}
    </Sheet>
  );
}

/** Chooses what the chart and the table of returns compare the fund with. */
export function ComparatorChips({ against }: { against: ComparatorChoice }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const names: Record<ComparatorKind, string> = {
    benchmark: against.benchmark?.name ?? t('fund.benchmark'),
    peers: t('fund.peers'),
    index: against.index?.name ?? t('fund.anIndex'),
  };
  return (
    <>
      <Choice
        look="chips"
        label={t('fund.compareWith')}
        options={against.kinds}
        labelOf={(kind) => t('fund.versus', { name: names[kind] })}
        value={against.kind}
        onChange={(kind) => (kind === 'index' ? setIsPicking(true) : against.choose(kind))}
      />
      {!against.isLoading && !against.comparator?.growth.days.length && <FinePrint>{t('fund.noComparator')}</FinePrint>}
      {isPicking && (
        <IndexSheet
          value={against.index?.code ?? ''}
          onPick={against.chooseIndex}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
