import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/onDemand';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { shanghaiDate } from '@/core/common/dates';
import type { Position } from '@/core/ledger/accounting/position';
import { chooseDividends } from '@/core/ledger/model/dividendChoice';
import { DIVIDEND_CHOICES, EARLIEST_TRADE_DATE } from '@/core/ledger/model/trade';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { commitLedger } from '@/stores/ledger/commit';
import type { Account } from '@/stores/user/session';

const STARTS = ['start', 'today'] as const;

export function DividendChoiceSheet({ position, onClose }: { position: Position; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(position.dividendChoice);
  const [from, setFrom] = useState<(typeof STARTS)[number]>('start');
  function store(account: Account): Promise<void> {
    const date = from === 'start' ? EARLIEST_TRADE_DATE : shanghaiDate(Date.now());
    return commitLedger(account, { trades: chooseDividends(position.trades, choice, date, Date.now()) });
  }
  const save = useWrite(store, { showsError: true, onDoneIfMounted: onClose });
  return (
    <Sheet title={t('dividend.choice')} onClose={onClose}>
      <ChoiceField
        label={t('dividend.question')}
        options={DIVIDEND_CHOICES}
        labelOf={(each) => t(`dividend.${each}`)}
        value={choice}
        onChange={setChoice}
      />
      <ChoiceField
        label={t('dividend.applies')}
        options={STARTS}
        labelOf={(each) => t(`dividend.from.${each}`)}
        value={from}
        onChange={setFrom}
      />
      <Text kind="note" tone="supporting">
        {t('dividend.choiceAbout')}
      </Text>
      <SubmitButton
        error={save.errorText}
        label={t('dividend.saveChoice')}
        isBusy={save.isBusy}
        onPress={() => save.run()}
      />
    </Sheet>
  );
}
