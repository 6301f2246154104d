import type { ReactElement } from 'react';
import { useBans } from '@/hooks/community/useModeration';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { banText } from '@/locales/text/times';
import { Byline } from '../people/Byline';
import { PagedList } from '@/components/frame/PagedList';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useModerationCommand } from './useModerationCommand';

export function Bans(): ReactElement {
  const { t } = useTranslation();
  const moderation = useModerationCommand();
  const nowMs = useNow();
  return (
    <PagedList
      list={useBans()}
      keyOf={({ userId }) => userId}
      render={({ userId, until, reason }) => (
        <Card>
          <Byline uid={userId}>
            <Pill
              label={t('staff.action.unban')}
              onPress={() => moderation.run({ action: 'unban', userId, seenUntilMs: until })}
            />
          </Byline>
          <TagRow>
            <Tag tone="danger" label={banText(t, until, nowMs)} />
          </TagRow>
          <Text tone="supporting">{t('writing.reason', { reason })}</Text>
        </Card>
      )}
      empty={{ picture: 'user-check', title: t('staff.bans.none'), body: t('staff.bans.advice') }}
    />
  );
}
