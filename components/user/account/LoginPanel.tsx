import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useLoginForm } from '@/hooks/user/useLoginForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '@/components/ui/Notice';
import { Rings } from '@/components/ui/Rings';
import { Text } from '@/components/ui/Text';
import { TermsConsent } from './TermsConsent';

export function LoginPanel({ isForAction }: { isForAction: boolean }): ReactElement {
  const { t } = useTranslation();
  const { entry, errorOf, error, isResetSent, isBusy, change, switchTo, submit } = useLoginForm();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { purpose } = entry;
  return (
    <>
      <View style={styles.welcome}>
        <Rings width={size.avatar} />
        <Text role="heading" kind="feature" align="center">
          {t(`login.${purpose}.title`)}
        </Text>
        <Text tone="supporting" align="center">
          {isForAction && purpose !== 'reset' ? t('account.signInToSave') : t(`login.${purpose}.body`)}
        </Text>
      </View>
      {purpose === 'signUp' && (
        <TextField
          label={t('login.name')}
          hint={t('login.nameHint')}
          error={errorOf('name')}
          value={entry.name}
          onChangeText={(name) => change({ name })}
          autoComplete="nickname"
        />
      )}
      <TextField
        label={t('login.email')}
        error={errorOf('email')}
        value={entry.email}
        onChangeText={(email) => change({ email })}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      {purpose !== 'reset' && (
        <TextField
          label={t('login.password')}
          hint={purpose === 'signUp' ? t('login.passwordHint') : undefined}
          error={errorOf('password')}
          value={entry.password}
          onChangeText={(password) => change({ password })}
          onSubmitEditing={submit}
          secureTextEntry={!isPasswordShown}
          autoComplete={purpose === 'signUp' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          after={
            <IconButton
              look="plain"
              icon={isPasswordShown ? 'eye-off' : 'eye'}
              label={t(isPasswordShown ? 'login.hide' : 'login.show')}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
      )}
      {purpose === 'signUp' && (
        <TermsConsent
          isGiven={entry.acceptsTerms}
          error={errorOf('acceptsTerms')}
          onChange={(acceptsTerms) => change({ acceptsTerms })}
        />
      )}
      {error !== undefined && <Notice tone="danger" text={error} />}
      {isResetSent && <Notice tone="good" text={t('login.resetSent')} />}
      <Button label={t(`login.${purpose}.action`)} isBusy={isBusy} onPress={submit} />
      <View>
        {(purpose === 'signIn' ? (['signUp', 'reset'] as const) : (['signIn'] as const)).map((other) => (
          <Button key={other} look="plain" label={t(`login.${other}.link`)} onPress={() => switchTo(other)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.s, paddingVertical: space.s },
});
