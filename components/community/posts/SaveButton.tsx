import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnList } from '@/hooks/common/useOwnList';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { toast } from '@/lib/common/toast';
import { SAVED_POSTS, setSaved } from '@/stores/community/posts';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

export function SaveButton({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const savedIds = useOwnList(SAVED_POSTS).data;
  const saving = useWrite(setSaved, {
    canOverlap: true,
    onDone: (_, { isSaved }) => isSaved && toast(t('saved.done')),
  });
  const isSaved = saving.pendingInput?.postId === postId ? saving.pendingInput.isSaved : !!savedIds?.includes(postId);
  return (
    <Touchable
      aria-label={t(isSaved ? 'saved.remove' : 'saved.save')}
      disabled={useIsBanned()}
      onPress={() => saving.run({ postId, isSaved: !isSaved })}
      style={styles.button}
    >
      <Icon name="bookmark" tone={isSaved ? 'accent' : 'supporting'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
