import { useState, type ReactElement } from 'react';
import { create } from 'zustand';
import type { ReportTarget } from '@/core/community/report';
import { DELETED_USER_ID } from '@/core/user/user';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { useBlockedIds } from '@/hooks/community/useBlocks';
import { useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { toast } from '@/lib/common/toast';
import { setBlocked } from '@/stores/community/people';
import { useSession, type Account } from '@/stores/user/session';
import { signInFirst } from '@/stores/user/signInFirst';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../ui/Menu';
import { BanSheet } from './moderation/BanSheet';
import { ReasonSheet } from './moderation/ReasonSheet';
import { ReportSheet } from './ReportSheet';

export interface ContentActions {
  target: ReportTarget;
  isHidden?: boolean;
  onShare?: () => void;
  /** These two are offered to its author. */
  onCorrect?: () => void;
  onDelete?: (account: Account) => Promise<unknown>;
  /** Further items for moderators. */
  staffItems?: (MenuItem | false)[];
}

type ConfirmedStep = 'block' | 'unblock' | 'delete';
type Step = 'menu' | 'report' | 'hide' | 'ban' | ConfirmedStep;

interface ContentSheetProps extends ContentActions {
  firstStep?: Step;
  onClose: () => void;
}

/** What a guest chose before signing in. Their feed then reloads, so the row that opened the sheet cannot keep it. */
const useResumedStep = create<{ resumed: { target: ReportTarget; firstStep: Step } | null }>(() => ({ resumed: null }));

/** The menu for a post, a reply, a comment, a portfolio or a user, and then the sheet for the chosen item. */
export function ContentSheet({
  target,
  isHidden,
  onShare,
  onCorrect,
  onDelete,
  staffItems = [],
  firstStep = 'menu',
  onClose,
}: ContentSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const restriction = useWriteRestriction();
  const [step, setStep] = useState(firstStep);
  const { kind, path: targetPath, authorId } = target;
  const blockStep = useBlockedIds().includes(authorId) ? 'unblock' : 'block';
  const confirm = useWrite(
    async (me, action: ConfirmedStep) =>
      action === 'delete' ? onDelete?.(me) : setBlocked(me, authorId, action === 'block'),
    {
      showsError: true,
      onDone(_, action) {
        onClose();
        toast(t(`content.${action}.done`));
      },
    },
  );

  if (step === 'report') return <ReportSheet target={target} onClose={onClose} />;
  if (step === 'ban') return <BanSheet userId={authorId} onClose={onClose} />;
  if (step === 'hide') return <ReasonSheet command={{ action: 'hide', targetPath }} onClose={onClose} />;
  if (step !== 'menu') {
    return (
      <ConfirmSheet
        title={t(`content.${step}.title`)}
        body={t(step === 'delete' && kind === 'post' ? 'content.delete.postBody' : `content.${step}.body`)}
        confirmLabel={t(`content.${step}.action`)}
        error={confirm.errorText}
        isBusy={confirm.isBusy}
        onConfirm={() => confirm.run(step)}
        onClose={onClose}
      />
    );
  }

  const to = (next: Step) => (): void => {
    if (account) return setStep(next);
    // The sheet would cover the sign-in screen.
    onClose();
    signInFirst(({ uid }) => {
      if (uid !== authorId) useResumedStep.setState({ resumed: { target, firstStep: next } });
    });
  };
  const isMine = account?.uid === authorId;
  const isStaff = account?.role === 'moderator';
  const isSomeoneElse = !isMine && authorId !== DELETED_USER_ID;
  const items: (MenuItem | false)[] = [
    !isMine && !isHidden && { icon: 'flag', label: t('report.action'), onPress: to('report') },
    isSomeoneElse && { icon: 'slash', label: t(`content.${blockStep}.action`), onPress: to(blockStep) },
    isMine && !!onDelete && { icon: 'trash-2', label: t('common.delete'), isDangerous: true, onPress: to('delete') },
    isStaff && kind !== 'user' && !isHidden && { icon: 'eye-off', label: t('staff.action.hide'), onPress: to('hide') },
    isStaff && isSomeoneElse && { icon: 'user-x', label: t('staff.action.ban'), isDangerous: true, onPress: to('ban') },
  ];
  const writes: (MenuItem | false)[] = [
    ...(isStaff ? staffItems : []),
    isMine && !!onCorrect && { icon: 'edit-2', label: t('correction.add'), onPress: onCorrect },
    ...items.map((item) => item && { ...item, keepsOpen: true }),
  ];
  const whileBanned = restriction?.cause === 'banned' && { isDisabled: true, detail: restriction.text };
  return (
    <MenuSheet
      title={t(`content.kind.${kind}`)}
      items={[
        !!onShare && { icon: 'share-2', label: t('content.share'), onPress: onShare },
        ...writes.map((item) => item && { ...item, ...whileBanned }),
      ]}
      onClose={onClose}
    />
  );
}

/** Reopens the Report or Block that a guest chose, once they have signed in. */
export function ResumedContentSheet(): ReactElement | null {
  const resumed = useResumedStep((state) => state.resumed);
  return resumed && <ContentSheet {...resumed} onClose={() => useResumedStep.setState({ resumed: null })} />;
}
