import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/hooks/common/useTranslation';
import { NOTICE_SWITCHES, useNoticeSwitches } from '@/stores/user/noticeSwitches';
import { Card } from '@/components/ui/Card';
import { ItemLine } from '@/components/ui/ItemLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NOTICE_ICONS } from './icons';
import { SwitchIndicator } from './SwitchIndicator';

export function NoticeSwitches(): ReactElement {
  const { t } = useTranslation();
  const switches = useNoticeSwitches();
  return (
    <>
      <Card>
        {NOTICE_SWITCHES.map((name) => (
          <Touchable
            key={name}
            role="switch"
            aria-checked={switches[name]}
            aria-label={t(`noticeSettings.${name}.title`)}
            onPress={() => void useNoticeSwitches.setState({ [name]: !switches[name] })}
          >
            <ItemLine
              tileIcon={NOTICE_ICONS[name]}
              title={t(`noticeSettings.${name}.title`)}
              detail={t(`noticeSettings.${name}.body`)}
            >
              <View aria-hidden style={styles.face}>
                <SwitchIndicator isOn={switches[name]} />
              </View>
            </ItemLine>
          </Touchable>
        ))}
      </Card>
      <Text kind="note" tone="faint">
        {t('noticeSettings.scope')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // The whole row is the control.
  face: { pointerEvents: 'none' },
});
