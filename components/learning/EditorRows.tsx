import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { keysOf } from '@/core/common/collections/records';
import { useTranslation } from '@/hooks/common/useTranslation';
import { MenuRow } from '../ui/Menu';

const ICONS = { sessions: 'radio', courses: 'book-open' } as const;

export function EditorRows(): ReactElement[] {
  const { t } = useTranslation();
  return keysOf(ICONS).map((section) => (
    <MenuRow
      key={section}
      icon={ICONS[section]}
      label={t(`editor.${section}.title`)}
      detail={t(`editor.${section}.body`)}
      onPress={() => router.push(`/moderation/${section}`)}
    />
  ));
}
