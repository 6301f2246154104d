import { useState, type ReactElement } from 'react';
import { CircleLists, CircleMatches } from '@/components/community/circles/CircleLists';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SearchInput } from '@/components/frame/Search';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function AllCirclesRoute(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const header = (
    <>
      <BackHeader title={t('circlesHome.shortcut.circles')} parent="/circles" />
      <SearchInput subject="circles" value={text} onChange={setText} />
    </>
  );
  return <Screen header={header}>{text.trim() === '' ? <CircleLists /> : <CircleMatches text={text} />}</Screen>;
}
