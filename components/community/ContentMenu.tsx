import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportTarget } from '@/core/community/report';
import { DELETED_USER_ID } from '@/core/user/user';
import { useBlockedIds } from '@/hooks/community/useBlocks';
import { setBlocked } from '@/stores/community/people';
import { useSession, type Account } from '@/stores/user/session';
import { useAction } from '../frame/useAction';
import { BanSheet } from './moderation/BanSheet';
import { ReasonSheet } from './moderation/ReasonSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/Menu';
import { toast } from '@/lib/common/toast';
import { ReportSheet } from './ReportSheet';

interface ContentMenuProps {
  target: ReportTarget;
  isHidden?: boolean;
  /** Offered to its author. */
  onDelete?: (account: Account) => Promise<unknown>;
  /** More for moderators. */
  staffItems?: (MenuItem | false)[];
}

type Step = 'menu' | 'report' | 'block' | 'delete' | 'hide' | 'ban';

/** The "more" button of anything that a user wrote, and of a user. */
export function ContentMenu(props: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  // A list may hand this row to another item, and the open sheet must stay about the one that was tapped.
  const [opened, setOpened] = useState<ContentMenuProps | null>(null);
  return (
    <>
      <IconButton
        look="plain"
        icon="more-horizontal"
        label={t(`content.more.${props.target.kind}`)}
        onPress={() => setOpened(props)}
      />
      {opened && <ContentSteps {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}

export function ContentSteps({
  target,
  isHidden,
  onDelete,
  staffItems = [],
  onClose,
}: ContentMenuProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const [step, setStep] = useState<Step>('menu');
  const { kind, path: targetPath, authorId } = target;
  const isBlocked = useBlockedIds().includes(authorId);
  const deed = step === 'delete' ? 'delete' : isBlocked ? 'unblock' : 'block';
  const confirmed = useAction(
    async (me) => (deed === 'delete' ? onDelete?.(me) : setBlocked(me, authorId, !isBlocked))?.then(() => deed),
    {
      isInForm: true,
      onDone(done = deed) {
        onClose();
        toast(t(`content.${done}.done`));
      },
    },
  );

  if (step === 'report') return <ReportSheet target={target} onClose={onClose} />;
  if (step === 'ban') return <BanSheet userId={authorId} onClose={onClose} />;
  if (step === 'hide') return <ReasonSheet order={{ action: 'hide', targetPath }} onClose={onClose} />;
  if (step !== 'menu') {
    return (
      <ConfirmSheet
        title={t(`content.${deed}.title`)}
        body={t(deed === 'delete' && kind === 'post' ? 'content.delete.postBody' : `content.${deed}.body`)}
        confirmLabel={t(`content.${deed}.action`)}
        error={confirmed.failure}
        isBusy={confirmed.isBusy}
        onConfirm={confirmed.run}
        onClose={onClose}
      />
    );
  }

  const signIn = (): void => {
    onClose();
    router.push('/sign-in');
  };
  const to = (next: Step): (() => void) => (account ? () => setStep(next) : signIn);
  const [isMine, isStaff] = [account?.uid === authorId, account?.role === 'moderator'];
  const isSomeoneElse = !isMine && authorId !== DELETED_USER_ID;
  const items: (MenuItem | false)[] = [
    !isMine && !isHidden && { icon: 'flag', label: t('report.action'), onPress: to('report') },
    isSomeoneElse && { icon: 'slash', label: t(`content.${deed}.action`), onPress: to('block') },
    isMine && !!onDelete && { icon: 'trash-2', label: t('common.delete'), isDangerous: true, onPress: to('delete') },
    isStaff && kind !== 'user' && !isHidden && { icon: 'eye-off', label: t('staff.action.hide'), onPress: to('hide') },
    isStaff && isSomeoneElse && { icon: 'user-x', label: t('staff.action.ban'), isDangerous: true, onPress: to('ban') },
  ];
  return (
    <MenuSheet
      title={t(`content.kind.${kind}`)}
      items={[...(isStaff ? staffItems : []), ...items.map((item) => item && { ...item, keepsOpen: true })]}
      onClose={onClose}
    />
  );
}
