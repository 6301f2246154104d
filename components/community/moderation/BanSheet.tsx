import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BAN_DAYS, type BanLength } from '@/core/community/moderation';
import { keysOf } from '@/core/common/collections/records';
import { usePerson } from '@/hooks/community/usePerson';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { Text } from '@/components/ui/Text';
import { ReasonSheet } from './ReasonSheet';

export function BanSheet({ userId, onClose }: { userId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [length, setLength] = useState<BanLength>('week');
  return (
    <ReasonSheet command={{ action: 'ban', userId, length }} onClose={onClose}>
      <Text tone="supporting">{t('staff.bans.effect', { name: usePerson(userId).data?.displayName ?? '' })}</Text>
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
