import { useState, type ReactElement } from 'react';
import {
  ALERT_SWITCHES,
  MAX_INDEX_LEVELS,
  unpackLevel,
  type AlertSwitch,
  type IndexLevel,
} from '@/core/user/alerts/subscriptions';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import { changeSubscription, type AlertsView } from '@/hooks/user/useAlertSubscriptions';
import { useIsBanned, useWriteRestriction } from '@/hooks/community/useWriteRestriction';
import { levelNowText } from '@/locales/text/alerts';
import { Blocks } from '@/components/frame/Screen';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { IconButton } from '@/components/ui/IconButton';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SubmitError } from '@/components/ui/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { IndexLevelSheet } from './IndexLevelSheet';

function SubscriptionRow({ subscription, isOn }: { subscription: AlertSwitch; isOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const change = useWrite(changeSubscription);
  const isBanned = useIsBanned();
  return (
    <CheckRow
      isDisabled={isBanned}
      label={t(`alerts.subscription.${subscription}`)}
      isChecked={change.pendingInput?.isOn ?? isOn}
      onChange={(isChecked) => change.run({ subscription, isOn: isChecked })}
    />
  );
}

function LevelCard({ level, valuations }: { level: IndexLevel; valuations: IndexValuation[] }): ReactElement {
  const { t } = useTranslation();
  const change = useWrite(changeSubscription);
  const isBanned = useIsBanned();
  const name = valuations.find(({ indexCode }) => indexCode === level.indexCode)?.name ?? level.indexCode;
  const crossing = t('alerts.crosses', {
    figure: t(`valuation.figure.${level.measure}Pct`),
    percentile: level.percentile,
  });
  return (
    <Card>
      <ItemLine
        tileIcon={{ icon: 'layers', tone: 'paid' }}
        title={name}
        detail={`${crossing}\n${levelNowText(t, level, valuations)}`}
      >
        <IconButton
          look="plain"
          icon="trash-2"
          label={t('common.remove', { name: `${name}, ${crossing}` })}
          isDisabled={isBanned || change.isBusy}
          onPress={() => change.run({ subscription: level, isOn: false })}
        />
      </ItemLine>
    </Card>
  );
}

export function AlertSettings({ view: { subscriptions, valuations } }: { view: AlertsView }): ReactElement {
  const { t } = useTranslation();
  const isBanned = useIsBanned();
  const [isAdding, setIsAdding] = useState(false);
  const { indexLevels = [] } = subscriptions;
  const isFull = indexLevels.length >= MAX_INDEX_LEVELS;
  return (
    <>
      <Text tone="supporting">{t('alerts.about')}</Text>
      <SubmitError restriction={useWriteRestriction()?.text} />
      <SectionTitle title={t('alerts.tellMe')} />
      <Card>
        <Blocks>
          {ALERT_SWITCHES.map((subscription) => (
            <SubscriptionRow key={subscription} subscription={subscription} isOn={!!subscriptions[subscription]} />
          ))}
        </Blocks>
        <Text kind="note" tone="faint">
          {t('alerts.myFunds')}
        </Text>
      </Card>
      <SectionTitle title={t('alerts.levels')} />
      {indexLevels.map((packed) => (
        <LevelCard key={packed} level={unpackLevel(packed)} valuations={valuations} />
      ))}
      <Text tone="supporting">
        {t(isFull ? 'alerts.full' : valuations.length === 0 ? 'frame.noData.body' : 'alerts.levelsAbout')}
      </Text>
      {!isFull && valuations.length > 0 && (
        <Button
          look="outlined"
          icon="plus"
          label={t('alerts.addLevel')}
          isDisabled={isBanned}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <IndexLevelSheet valuations={valuations} onClose={() => setIsAdding(false)} />}
    </>
  );
}
