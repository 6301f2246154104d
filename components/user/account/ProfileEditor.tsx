import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH, type User } from '@/core/user/user';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useProfileForm } from '@/hooks/user/useProfileForm';
import { Avatar } from '@/components/community/people/Avatar';
import { goBack } from '@/components/frame/Headers';
import { LeaveSheet } from '@/components/frame/LeaveSheet';
import { Page, Screen } from '@/components/frame/Screen';
import { ErrorText } from '@/components/ui/forms/Field';
import { TextField } from '@/components/ui/forms/Input';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { toast } from '@/lib/common/toast';

export function ProfileEditor({ header, me }: { header: ReactNode; me: User<number> }): ReactElement {
  const { t } = useTranslation();
  const { profile, change, ...form } = useProfileForm(me, () => {
    toast(t('me.profileSaved'));
    goBack('/me');
  });
  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('common.save')}
          restriction={form.restriction}
          error={form.error}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
    >
      <Page>
        <View style={styles.portrait}>
          <Avatar person={{ ...profile, id: me.id }} size="portrait" />
          <PillRow>
            <Pill icon="image" label={t('me.choosePhoto')} onPress={form.pickAvatar} />
            {profile.avatarUrl !== null && (
              <Pill icon="x" label={t('me.removePhoto')} onPress={() => change({ avatarUrl: null })} />
            )}
          </PillRow>
          <ErrorText>{form.photoError}</ErrorText>
        </View>
        <TextField
          label={t('login.name')}
          hint={t('login.nameHint')}
          error={form.nameError}
          value={profile.displayName}
          onChangeText={(displayName) => change({ displayName })}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
        />
        <TextField
          multiline
          autoCorrect
          label={t('me.bio')}
          hint={`${profile.bio.length} / ${MAX_BIO_LENGTH}`}
          value={profile.bio}
          onChangeText={(bio) => change({ bio })}
          maxLength={MAX_BIO_LENGTH}
        />
      </Page>
      <LeaveSheet guard={form.guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: space.m },
});
