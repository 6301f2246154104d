import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { ErrorText } from '@/components/ui/forms/Field';
import { Pill, PillRow } from '@/components/ui/Pill';
import { useTranslation } from '@/hooks/common/useTranslation';

interface TermsConsentProps {
  isGiven: boolean;
  error: string | undefined;
  onChange: (isGiven: boolean) => void;
}

export function TermsConsent({ isGiven, error, onChange }: TermsConsentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CheckRow label={t('about.accept')} isChecked={isGiven} onChange={onChange} />
      <ErrorText>{error}</ErrorText>
      <PillRow>
        {(['terms', 'privacy'] as const).map((policy) => (
          <Pill key={policy} label={t(`about.${policy}.title`)} onPress={() => router.push(`/about/${policy}`)} />
        ))}
      </PillRow>
    </>
  );
}
