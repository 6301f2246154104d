import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { DraftEditor } from '@/components/portfolios/editors/DraftEditor';
import { MixScreen } from '@/components/portfolios/editors/MixScreen';

export default function EditDraftRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const header = <BackHeader title={t('drafts.editTitle')} parent="/portfolios" />;
  return <MixScreen portfolioKey={id} status="draft" header={header} Editor={DraftEditor} />;
}
