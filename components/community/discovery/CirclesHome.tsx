import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';
import { HOME_FEEDS, useHomeFeed, type HomeFeed } from '@/hooks/community/useHomeFeed';
import { DataFrame } from '@/components/frame/DataFrame';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Pill } from '@/components/ui/Pill';
import { Prompt } from '@/components/ui/Prompt';
import { GuestSignInButton } from '@/components/user/account/GuestSignInButton';
import { BanNotice } from '../BanNotice';
import { CircleStrip } from '../circles/CircleStrip';
import { FeedPlaceholder, postRows } from '../posts/FeedState';

const SHORTCUTS = [
  { icon: 'grid', name: 'circles', href: '/circle' },
  { icon: 'award', name: 'planners', href: '/planners' },
  { icon: 'radio', name: 'live', href: '/live' },
  { icon: 'book-open', name: 'courses', href: '/courses' },
] as const;

const EMPTY_PICTURES = { hot: 'edit-3', featured: 'star', following: 'users' } as const;

/** The Circles tab: a strip of circles, and then posts from all of them. */
export function CirclesHome(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<HomeFeed>('hot');
  const feed = useHomeFeed(kind);
  return (
    // The strip is stored on the device, so it shows even while the posts cannot.
    <DataFrame source={{ ...feed, data: kind }} rows={postRows(feed)}>
      {() => (
        <>
          <View style={styles.top}>
            <CircleStrip />
            <HorizontalScroll>
              {SHORTCUTS.map(({ icon, name, href }) => (
                <Pill
                  key={name}
                  icon={icon}
                  label={t(`circlesHome.shortcut.${name}`)}
                  onPress={() => router.push(href)}
                />
              ))}
            </HorizontalScroll>
            <Choice
              label={t('circlesHome.feed')}
              options={HOME_FEEDS}
              labelOf={(option) => t(`circlesHome.${option}.name`)}
              value={kind}
              onChange={setKind}
            />
          </View>
          <BanNotice />
          <FeedPlaceholder feed={feed}>
            <Prompt
              picture={EMPTY_PICTURES[kind]}
              title={t('circlesHome.empty')}
              body={t(`circlesHome.${kind}.advice`)}
            >
              {kind === 'following' && (
                <>
                  <Button icon="award" label={t('planners.browse')} onPress={() => router.push('/planners')} />
                  <GuestSignInButton />
                </>
              )}
            </Prompt>
          </FeedPlaceholder>
        </>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.s },
});
