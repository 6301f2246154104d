import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { MAX_PHOTOS } from '@/core/community/photos';
import { MAX_TAGS } from '@/core/community/post';
import { packTag, type Tag } from '@/core/community/tags';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useDraftThumbnail, type PhotoAttacher } from '@/hooks/community/useComposer';
import { changePostDraft, detachPhoto, type PostDraft } from '@/stores/community/postDrafts';
import { FundPicker, ManagerPicker } from '@/components/onDemand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Pill, PillRow } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { toast } from '@/lib/common/toast';
import { PostTags } from '../posts/PostTags';
import { Thumbnail, ThumbnailGrid } from './Thumbnails';

interface AttachmentsProps {
  draftKey: string;
  draft: PostDraft;
  attacher: PhotoAttacher;
  /** Nothing can be added while the post is being sent, since it would not go with it. */
  isDisabled: boolean;
}

function DraftPhoto({ id, number, onRemove }: { id: string; number: number; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Thumbnail isRemovable jpeg={useDraftThumbnail(id)} label={t('photo.remove', { number })} onPress={onRemove} />
  );
}

export function Attachments({
  draftKey,
  draft: { tags, photoIds },
  attacher,
  isDisabled,
}: AttachmentsProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<Tag['kind'] | null>(null);
  const detach = useWrite((_, id: string) => detachPhoto(draftKey, id), { canOverlap: true });
  const setTags = (changed: string[]): void => changePostDraft(draftKey, () => ({ tags: [...new Set(changed)] }));
  const addTag = (tag: Tag): void => setTags([...tags, packTag(tag)]);
  const pickTag = (kind: Tag['kind']): void =>
    tags.length < MAX_TAGS ? setPicking(kind) : toast(t('composer.maxTags'), 'error');
  return (
    <>
      <PillRow>
        <Pill
          icon="image"
          isDisabled={isDisabled}
          label={t('composer.photos', { count: photoIds.length, max: MAX_PHOTOS })}
          spoken={t('composer.addPhotos')}
          onPress={() => (photoIds.length < MAX_PHOTOS ? attacher.pick() : toast(t('composer.maxPhotos'), 'error'))}
        />
        <Pill
          icon="trending-up"
          label={t('composer.tagFund')}
          isDisabled={isDisabled}
          onPress={() => pickTag('fund')}
        />
        <Pill icon="user" label={t('composer.tagManager')} isDisabled={isDisabled} onPress={() => pickTag('manager')} />
      </PillRow>
      {attacher.isDenied && (
        <Notice tone="information" text={t('photo.denied')}>
          <Button look="outlined" label={t('photo.openSettings')} onPress={() => void Linking.openSettings()} />
        </Notice>
      )}
      {attacher.errors.length > 0 && <Notice tone="warning" text={attacher.errors.join('\n')} />}
      <PostTags tags={tags} onRemove={(tag) => setTags(tags.filter((each) => each !== tag))} />
      {photoIds.length > 0 && (
        <ThumbnailGrid>
          {photoIds.map((id, index) => (
            <DraftPhoto key={id} id={id} number={index + 1} onRemove={() => detach.run(id)} />
          ))}
        </ThumbnailGrid>
      )}
      {attacher.isBusy && <Skeleton skeleton={['row']} />}
      {picking === 'fund' && (
        <FundPicker
          onPick={({ code, name }) => addTag({ kind: 'fund', id: code, name })}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'manager' && (
        <ManagerPicker
          onPick={({ id, name }) => addTag({ kind: 'manager', id, name })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
