import { useState, type ReactElement } from 'react';
import { FundPicker } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { toast } from '@/lib/common/toast';
import { watchFund } from '@/stores/funds/watchlist';

/** Searches for a fund, and watches it in the group that is open. */
export function AddFundButton({ group, isRound = false }: { group?: string; isRound?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const add = useWrite(watchFund, { canOverlap: true, onDone: (_, { name }) => toast(t('watchlist.added', { name })) });
  const pick = (): void => setIsPicking(true);
  return (
    <>
      {isRound ? (
        <IconButton look="filled" icon="plus" label={t('watchlist.add')} onPress={pick} />
      ) : (
        <Button icon="search" label={t('watchlist.empty.action')} onPress={pick} />
      )}
      {isPicking && (
        <FundPicker onPick={({ code, name }) => add.run({ code, name, group })} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
