import { useMemo, type ReactElement } from 'react';
import { keysOf } from '@/core/common/collections/records';
import { formatMoney, formatMoneyChange } from '@/core/common/format';
import { upgradeSummaryOf } from '@/core/ledger/reports/upgradeSummary';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { markUpgradeRead, useUpgradeNotice } from '@/stores/ledger/upgradeNotice';
import { useSession } from '@/stores/user/session';
import { useSettings } from '@/stores/user/settings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Tells the owner of a ledger that 0.2.1 stored how its total changed, until they dismiss it. */
export function UpgradeNotice({ ledger, canHide }: { ledger: LedgerView; canHide?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const uid = useSession((session) => session.account?.uid);
  const isUnread = useUpgradeNotice(({ readByUids }) => uid !== undefined && !readByUids.includes(uid));
  const isShown = useSettings((settings) => isUnread && !(canHide && settings.hidesAmounts));
  const { yuanPositions, trades } = ledger;
  const summary = useMemo(
    () => (isShown ? upgradeSummaryOf(yuanPositions, trades) : null),
    [isShown, yuanPositions, trades],
  );
  if (!summary || !uid) return null;

  const { beforeFen, afterFen, calculatedFen, counts } = summary;
  return (
    <Notice
      tone="information"
      text={t('upgrade.changed', { before: formatMoneyChange(beforeFen), after: formatMoneyChange(afterFen) })}
    >
      {keysOf(counts)
        .filter((cause) => counts[cause] > 0)
        .map((cause) => (
          <Text key={cause} kind="note">
            {t(`upgrade.${cause}`, { count: counts[cause], amount: formatMoney(calculatedFen) })}
          </Text>
        ))}
      <Button look="outlined" label={t('upgrade.dismiss')} onPress={() => markUpgradeRead(uid)} />
    </Notice>
  );
}
