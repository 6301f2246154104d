import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf } from '@/core/common/collections/records';
import { MenuRow } from '../ui/Menu';

const ICONS = { sessions: 'radio', courses: 'book-open' } as const;

export function EditorRows(): ReactElement[] {
  const { t } = useTranslation();
  return keysOf(ICONS).map((desk) => (
    <MenuRow
      key={desk}
      icon={ICONS[desk]}
      label={t(`editor.${desk}.title`)}
      detail={t(`editor.${desk}.body`)}
      onPress={() => router.push(`/moderation/${desk}`)}
    />
  ));
}
