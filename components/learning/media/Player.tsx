import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { videoFormatsOf, type VideoFormat } from '@/core/learning/video';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { surroundings } from '@/lib/surroundings';
import { savePlaybackPosition, playbackPositionOf, useViewing } from '@/stores/learning/viewing';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface PlayerProps {
  url: string;
  /** The session or lesson whose playback position is saved. A live stream and a preview have none. */
  path?: string;
  /** A phone then starts it at once. A browser always waits for a tap. */
  isLive?: boolean;
}

const SAVE_POSITION_EVERY_MS = 1000;

function useSavedPosition(player: VideoPlayer, path: string | undefined, isReady: boolean): void {
  const hasResumed = useRef(false);
  useEffect(() => {
    if (!path || !isReady) return undefined;
    const position = playbackPositionOf(useViewing.getState(), path);
    if (position && !hasResumed.current) player.seekBy(position.atSeconds - player.currentTime);
    hasResumed.current = true;
    const save = (): void =>
      savePlaybackPosition({ path, atSeconds: player.currentTime, lengthSeconds: player.duration });
    const timer = setInterval(save, SAVE_POSITION_EVERY_MS);
    return () => clearInterval(timer);
  }, [player, path, isReady]);
}

interface PlaybackProps extends PlayerProps {
  format: VideoFormat;
  /** An error then retries by itself, in that format. */
  hasNextFormat: boolean;
  onRetry: () => void;
}

function Playback({ url, path, isLive, format, hasNextFormat, onRetry }: PlaybackProps): ReactElement {
  const { t } = useTranslation();
  const { card, hairline, brand, onBrand } = usePalette();
  const source = { uri: surroundings.locateVideo?.(url) ?? url, contentType: format };
  const player = useVideoPlayer(source, (created) => isLive && created.play());
  const { status, oldStatus } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  useSavedPosition(player, path, isFocused && status === 'readyToPlay');
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);
  useEffect(() => {
    if (status === 'error' && hasNextFormat) onRetry();
  }, [status, hasNextFormat, onRetry]);

  // A player is also idle once it has played to the end.
  const isLoading = status === 'loading' || (status === 'idle' && !oldStatus);
  if (status === 'error' && !hasNextFormat) {
    return (
      <View style={[styles.stage, styles.error, { backgroundColor: card }]}>
        <Icon name="video-off" tone="supporting" size="large" />
        <Text role="alert" kind="note" tone="supporting" align="center">
          {t('player.failed')}
        </Text>
        <Button look="plain" icon="refresh-cw" label={t('common.tryAgain')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <View style={[styles.stage, styles.framed, { backgroundColor: onBrand, borderColor: hairline }]}>
      <VideoView
        player={player}
        playsInline
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
      {isLoading && (
        <ActivityIndicator aria-label={t('frame.loading')} size="large" color={brand} style={styles.spinner} />
      )}
    </View>
  );
}

function RetryingPlayback(props: PlayerProps): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const formats = videoFormatsOf(props.url);
  const place = attempt % formats.length;
  return (
    <Playback
      key={attempt}
      {...props}
      format={formats[place]}
      hasNextFormat={place + 1 < formats.length}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

export function Player(props: PlayerProps): ReactElement {
  return <RetryingPlayback key={[props.url, props.path].join()} {...props} />;
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  framed: { borderWidth: size.border },
  error: { gap: space.xs, paddingHorizontal: space.gutter },
  video: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { pointerEvents: 'none' },
});
