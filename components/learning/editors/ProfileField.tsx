import { useState, type ReactElement } from 'react';
import { paths } from '@/core/common/documents/paths';
import { PersonPicker } from '@/components/community/people/PersonPicker';
import { ManagerPicker } from '@/components/onDemand';
import { Field } from '@/components/ui/forms/Field';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useTranslation } from '@/hooks/common/useTranslation';
import { ProfileLink } from '../ProfileLink';

interface ProfileFieldProps {
  profilePath: string | null | undefined;
  onChange: (profilePath: string | null) => void;
}

/** Links a course's teacher or a session's guest to their profile. */
export function ProfileField({ profilePath, onChange }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<'user' | 'manager' | null>(null);
  const close = (): void => setPicking(null);
  return (
    <Field label={t('editor.profile.label')} hint={t('editor.profile.hint')}>
      <ProfileLink profilePath={profilePath} />
      <PillRow>
        <Pill icon="user" label={t('editor.profile.user')} onPress={() => setPicking('user')} />
        <Pill icon="briefcase" label={t('editor.profile.manager')} onPress={() => setPicking('manager')} />
        {!!profilePath && <Pill icon="x" label={t('editor.profile.remove')} onPress={() => onChange(null)} />}
      </PillRow>
      {picking === 'user' && <PersonPicker onPick={({ id }) => onChange(paths.user(id))} onClose={close} />}
      {picking === 'manager' && <ManagerPicker onPick={({ id }) => onChange(paths.manager(id))} onClose={close} />}
    </Field>
  );
}
