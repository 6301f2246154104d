import type { Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePublishedDoc } from '@/hooks/common/useWatchedDoc';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { Prompt } from '@/components/ui/Prompt';

/** In a route, in place of the id of something that has not been saved yet. */
export const NEW = 'new';

interface EditorLoaderProps<Doc> {
  path: string;
  parent: Href;
  children: (stored: Doc | null) => ReactElement;
}

/** Shows a placeholder until the document has loaded. The editor then stays open, even if someone deletes it. */
export function EditorLoader<Doc>({ path, parent, children }: EditorLoaderProps<Doc>): ReactElement {
  const { t } = useTranslation();
  const isNew = path.endsWith(`/${NEW}`);
  const [opened, setOpened] = useState<Doc | null>(null);
  const source = useUndatedData(usePublishedDoc<Doc>(isNew || opened ? null : path));
  if (source.data && !opened) setOpened(source.data);
  if (isNew || opened) return children(opened);
  return (
    <Screen header={<BackHeader title={t('editor.edit')} parent={parent} />}>
      <Page>
        {source.data === null ? (
          <Prompt picture="trash-2" title={t('learning.withdrawn.title')} body={t('editor.serverError.gone')} />
        ) : (
          <DataPlaceholder source={source} skeleton={['control', 'control', 'card']} />
        )}
      </Page>
    </Screen>
  );
}
