import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { ShareSheet } from '../onDemand';
import { IconButton } from '../ui/IconButton';
import type { ShareContent } from './ShareCard';

export function ShareButton(content: ShareContent): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-2" label={t('shareImage.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet content={content} onClose={() => setIsOpen(false)} />}
    </>
  );
}
