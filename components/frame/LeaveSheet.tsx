import type { ReactElement } from 'react';
import type { LeaveGuard } from '@/hooks/common/useLeaveGuard';
import { useTranslation } from '@/hooks/common/useTranslation';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function LeaveSheet({ guard }: { guard: LeaveGuard }): ReactElement | null {
  const { t } = useTranslation();
  return guard.isAsking ? (
    <ConfirmSheet
      title={t('frame.leave.title')}
      body={t('frame.leave.body')}
      confirmLabel={t('frame.leave.action')}
      onConfirm={guard.leave}
      onClose={guard.stay}
    />
  ) : null;
}
