import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FundPicker } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { Pill, PillRow } from '@/components/ui/Pill';
import type { NameLookup } from '@/core/funds/catalogue/nameLookup';
import { useTranslation } from '@/hooks/common/useTranslation';

interface FundNameChoiceProps {
  name: string;
  names: NameLookup | undefined;
  onPick: (code: string) => void;
  /** More pills, beside the one that searches. */
  children?: ReactNode;
}

/** The funds that an unclear name could mean, and a search for any other. */
export function FundNameChoice({ name, names, onPick, children }: FundNameChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const suggested = useMemo(() => names?.suggest(name) ?? [], [names, name]);
  return (
    <>
      {suggested.map((fund) => (
        <Button
          key={fund.code}
          look="outlined"
          label={`${fund.name} · ${fund.code}`}
          onPress={() => onPick(fund.code)}
        />
      ))}
      <PillRow>
        <Pill icon="search" label={t('importQuestion.otherFund')} onPress={() => setIsSearching(true)} />
        {children}
      </PillRow>
      {isSearching && <FundPicker onPick={({ code }) => onPick(code)} onClose={() => setIsSearching(false)} />}
    </>
  );
}
