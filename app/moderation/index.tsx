import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Page, Screen } from '@/components/frame/Screen';
import { EditorRows } from '@/components/learning/EditorRows';
import { STAFF_ICONS } from '@/components/community/moderation/StaffScreen';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { keysOf } from '@/core/common/collections/records';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function ModerationRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('staff.title')} parent="/me" />}>
      <Page>
        <Menu>
          {keysOf(STAFF_ICONS).map((section) => (
            <MenuRow
              key={section}
              icon={STAFF_ICONS[section]}
              label={t(`staff.${section}.title`)}
              detail={t(`staff.${section}.body`)}
              onPress={() => router.push(`/moderation/${section}`)}
            />
          ))}
        </Menu>
        <Menu>
          <EditorRows />
        </Menu>
      </Page>
    </Screen>
  );
}
