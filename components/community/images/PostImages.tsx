import { useState, type ReactElement } from 'react';
import { communityPaths } from '@/core/community/paths';
import type { Post, ThumbnailsDoc } from '@/core/community/post';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useImageDoc } from '@/hooks/community/usePosts';
import { ImageViewer } from '@/components/onDemand';
import { Thumbnail, ThumbnailGrid } from './Thumbnails';

export function PostImages({ post: { id, imageUrls } }: { post: Pick<Post<never>, 'id' | 'imageUrls'> }): ReactElement {
  const { t } = useTranslation();
  const jpegs = useImageDoc<ThumbnailsDoc>(communityPaths.thumbnails(id)).data?.jpegs;
  const [viewed, setViewed] = useState<number | null>(null);
  return (
    <ThumbnailGrid>
      {imageUrls.map((path, index) => (
        <Thumbnail
          key={path}
          jpeg={jpegs?.[index]}
          label={t('photo.place', { number: index + 1, total: imageUrls.length })}
          onPress={() => setViewed(index)}
        />
      ))}
      {viewed !== null && (
        <ImageViewer paths={imageUrls} index={viewed} onMove={setViewed} onClose={() => setViewed(null)} />
      )}
    </ThumbnailGrid>
  );
}
