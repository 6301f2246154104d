import type { ReactElement } from 'react';
import { unpackTag } from '@/core/community/tags';
import { openFund, openManager } from '@/components/links';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useTranslation } from '@/hooks/common/useTranslation';

const KINDS = { fund: { icon: 'trending-up', open: openFund }, manager: { icon: 'user', open: openManager } } as const;

/** A post's tags. Tapping one opens its fund or manager, or removes it in the composer. */
export function PostTags({
  tags,
  onRemove,
}: {
  tags: string[];
  onRemove?: (tag: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (tags.length === 0) return null;
  return (
    <PillRow>
      {[...new Set(tags)].map((tag) => {
        const { kind, id, name } = unpackTag(tag);
        return onRemove ? (
          <Pill
            key={tag}
            isOn
            icon="x"
            label={name}
            spoken={t('common.remove', { name })}
            onPress={() => onRemove(tag)}
          />
        ) : (
          <Pill key={tag} isOn icon={KINDS[kind].icon} label={name} onPress={() => KINDS[kind].open(id)} />
        );
      })}
    </PillRow>
  );
}
