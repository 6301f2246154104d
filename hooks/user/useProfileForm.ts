import { useFormik } from 'formik';
import { useState } from 'react';
import { photoUri } from '@/core/community/photos';
import type { User } from '@/core/user/user';
import { pickPhotos } from '@/lib/community/photos';
import { saveProfile, type ProfileFields } from '@/stores/community/people';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLeaveGuard, type LeaveGuard } from '../common/useLeaveGuard';
import { useTranslation } from '../common/useTranslation';
import { useWriteRestriction } from '../community/useWriteRestriction';
import { useWrite } from '../common/useWrite';

export interface ProfileForm {
  profile: ProfileFields;
  nameError: string | undefined;
  photoError: string | undefined;
  restriction: string | undefined;
  error: string | undefined;
  isBusy: boolean;
  guard: LeaveGuard;
  change: (typed: Partial<ProfileFields>) => void;
  pickAvatar: () => void;
  submit: () => void;
}

export function useProfileForm(me: User<number>, onSaved: () => void): ProfileForm {
  const { t } = useTranslation();
  const [opened] = useState<ProfileFields>({ displayName: me.displayName, bio: me.bio ?? '', avatarUrl: me.avatarUrl });
  const formik = useFormik<ProfileFields>({
    initialValues: opened,
    validate: ({ displayName }) => (displayName.trim() === '' ? { displayName: t('error.nameLength') } : {}),
    onSubmit: (profile) => saving.run({ opened, edited: profile }),
  });
  const guard = useLeaveGuard(formik.dirty);
  const saving = useWrite(saveProfile, { showsError: true, onDone: guard.release, onDoneIfMounted: onSaved });
  const change = (typed: Partial<ProfileFields>): void => void formik.setValues((before) => ({ ...before, ...typed }));
  const picking = useAsyncAction(() => pickPhotos(1), {
    showsError: true,
    onDone: ({ photos: [photo] }) => photo && change({ avatarUrl: photoUri(photo.thumbnail) }),
  });
  const skipped = picking.result?.skipped.at(0);
  return {
    profile: formik.values,
    nameError: formik.errors.displayName,
    photoError: picking.error ? t('photo.failed') : skipped && t(`photo.${skipped.error}`, { name: skipped.name }),
    restriction: useWriteRestriction()?.text,
    error: saving.errorText,
    isBusy: saving.isBusy || picking.isBusy,
    guard,
    change,
    pickAvatar: picking.run,
    submit: () => void formik.submitForm(),
  };
}
