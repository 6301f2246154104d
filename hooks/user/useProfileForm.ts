import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { jpegUri } from '@/core/community/photos';
import type { User } from '@/core/user/user';
import { pickPhotos } from '@/lib/community/photos';
import { saveProfile, type ProfileFields } from '@/stores/community/people';
import type { Account } from '@/stores/user/session';
import { useLeaveGuard, type LeaveGuard } from '../common/useLeaveGuard';
import { useWriteRestriction } from '../community/useWriteRestriction';
import { useWriteFailure } from '../common/useWriteFailure';

export interface ProfileForm {
  profile: ProfileFields;
  nameError: string | undefined;
  photoError: string | undefined;
  bar: string | undefined;
  failure: string | undefined;
  isBusy: boolean;
  guard: LeaveGuard;
  change: (typed: Partial<ProfileFields>) => void;
  pickAvatar: () => void;
  submit: () => void;
}

export function useProfileForm(account: Account, me: User<number>, onSaved: () => void): ProfileForm {
  const { t } = useTranslation();
  const explain = useWriteFailure();
  const formik = useFormik<ProfileFields>({
    initialValues: { displayName: me.displayName, bio: me.bio ?? '', avatarUrl: me.avatarUrl },
    validate: ({ displayName }) => (displayName.trim() === '' ? { displayName: t('error.nameLength') } : {}),
    onSubmit: (profile) => saving.mutate(profile, { onSuccess: onSaved }),
  });
  const guard = useLeaveGuard(formik.dirty);
  const saving = useMutation({
    mutationFn: (profile: ProfileFields) => saveProfile(account, profile),
    onSuccess: guard.release,
  });
  const change = (typed: Partial<ProfileFields>): void => void formik.setValues((before) => ({ ...before, ...typed }));
  const picking = useMutation({
    mutationFn: () => pickPhotos(1),
    onSuccess: ({ photos: [photo] }) => photo && change({ avatarUrl: jpegUri(photo.thumbnail) }),
  });
  const leftOut = picking.data?.leftOut.at(0);
  return {
    profile: formik.values,
    nameError: formik.errors.displayName,
    photoError: picking.isError ? t('photo.failed') : leftOut && t(`photo.${leftOut.error}`, { name: leftOut.name }),
    bar: useWriteRestriction()?.text,
    failure: saving.isError ? explain(saving.error) : undefined,
    isBusy: saving.isPending || picking.isPending,
    guard,
    change,
    pickAvatar: () => picking.mutate(),
    submit: () => void formik.submitForm(),
  };
}
