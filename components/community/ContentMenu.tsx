import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { IconButton } from '../ui/IconButton';
import { ContentSheet, type ContentActions } from './ContentSheet';

/** The "more" button of anything that a user wrote, and of a user. */
export function ContentMenu(props: ContentActions): ReactElement {
  const { t } = useTranslation();
  // A list may reuse this row for another item, and the open sheet must keep the one that was tapped.
  const [opened, setOpened] = useState<ContentActions | null>(null);
  return (
    <>
      <IconButton
        look="plain"
        icon="more-horizontal"
        label={t(`content.more.${props.target.kind}`)}
        onPress={() => setOpened(props)}
      />
      {opened && <ContentSheet {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}
