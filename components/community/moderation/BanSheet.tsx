import { useState, type ReactElement } from 'react';
import { BAN_DAYS, type BanLength } from '@/core/community/moderation';
import { keysOf } from '@/core/common/collections/records';
import { isBanned } from '@/core/user/user';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { banText } from '@/locales/text/times';
import { Notice } from '@/components/ui/Notice';
import { usePerson } from '@/hooks/community/usePerson';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { Text } from '@/components/ui/Text';
import { ReasonSheet } from './ReasonSheet';

export function BanSheet({ userId, onClose }: { userId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [length, setLength] = useState<BanLength>('week');
  const { displayName = '', bannedUntil = null } = usePerson(userId, { isSubject: true }).data ?? {};
  const nowMs = useNow();
  return (
    <ReasonSheet command={{ action: 'ban', userId, length, seenUntilMs: bannedUntil }} onClose={onClose}>
      {isBanned(bannedUntil, nowMs) && (
        <Notice tone="warning" text={t('staff.bans.replaces', { ban: banText(t, bannedUntil, nowMs) })} />
      )}
      <Text tone="supporting">{t('staff.bans.effect', { name: displayName })}</Text>
      <ChoiceField
        look="wrapped"
        label={t('staff.bans.length')}
        options={keysOf(BAN_DAYS)}
        labelOf={(option) => t(`staff.bans.${option}`)}
        value={length}
        onChange={setLength}
      />
    </ReasonSheet>
  );
}
