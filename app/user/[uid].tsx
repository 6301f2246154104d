import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareProfileButton } from '@/components/community/people/ShareProfileButton';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { PersonMenu, Profile } from '@/components/community/people/Profile';
import { usePerson } from '@/hooks/community/usePerson';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSession } from '@/stores/user/session';

export default function PersonRoute(): ReactElement {
  const { t } = useTranslation();
  const { uid } = useLocalSearchParams<{ uid: string }>();
  const isMe = useSession((session) => session.account?.uid === uid);
  const source = useUndatedData(usePerson(uid, { isSubject: true }));
  const header = (
    <BackHeader title={t('person.title')} parent="/circles">
      {source.data && (
        <View style={styles.actions}>
          {!isMe && <PersonMenu person={source.data} />}
          <ShareProfileButton person={source.data} />
        </View>
      )}
    </BackHeader>
  );
  return (
    <Screen header={header}>
      <Profile uid={uid} isMe={isMe} source={source} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
