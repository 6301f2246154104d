import { useEffect, useState } from 'react';
import { learningQueries } from '@/core/learning/queries';
import { COMMENTS_SHOWN, sessionPath, type LiveComment, type LiveSession } from '@/core/learning/session';
import { bindQuery } from '@/core/common/documents/queryShape';
import { watchList } from '@/lib/common/live';
import { fetchPage } from '@/lib/common/firebase/pages';
import { BLOCKS } from '@/stores/community/people';
import { useIsOnline } from '../common/useIsOnline';
import { useOwnList } from '../common/useOwnList';
import { usePaged, type Paged } from '../common/usePaged';
import { useRefetchOnReturn } from '../common/useRefetchOnReturn';
import { useUndatedData, type ScreenData } from '../common/useScreenData';

export const SESSION_GROUPS = {
  schedule: bindQuery(learningQueries.schedule, { isPublished: true, state: 'live' }),
  interviews: bindQuery(learningQueries.recordings, { isPublished: true, state: 'ended', kind: 'interview' }),
  replays: bindQuery(learningQueries.recordings, { isPublished: true, state: 'ended', kind: 'session' }),
};

export type SessionGroup = keyof typeof SESSION_GROUPS;

export function useSessions(group: SessionGroup): ScreenData<Paged<LiveSession<number>>> {
  const queryKey = ['sessions', group];
  useRefetchOnReturn(queryKey);
  return useUndatedData(usePaged(queryKey, (after) => fetchPage<LiveSession<number>>(SESSION_GROUPS[group], after)));
}

export interface LiveComments {
  /** Newest first. Undefined until the first answer. */
  comments: LiveComment<number>[] | undefined;
  isReconnecting: boolean;
}

export function useLiveComments(sessionId: string): LiveComments {
  const [comments, setComments] = useState<LiveComment<number>[]>();
  const [isLost, setIsLost] = useState(false);
  const isOnline = useIsOnline();
  const blocks = useOwnList(BLOCKS);

  useEffect(() => {
    const boundQuery = bindQuery(learningQueries.lastComments, { status: 'visible' }, sessionPath(sessionId));
    return watchList<LiveComment<number>>(boundQuery, COMMENTS_SHOWN, {
      onValue(latest) {
        setComments(latest);
        setIsLost(false);
      },
      onLost: () => setIsLost(true),
    });
  }, [sessionId]);

  return {
    comments: blocks.isLoading ? undefined : comments?.filter(({ userId }) => !blocks.data?.includes(userId)),
    isReconnecting: isLost || !isOnline,
  };
}
