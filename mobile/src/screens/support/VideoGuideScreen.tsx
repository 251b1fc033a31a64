import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { Screen } from '../../components/base/Screen';
import {
  CAPTION_DURATION_S,
  listCaptions,
  VIDEO_GUIDES,
  VIDEO_SIZE,
} from '../../constants/guides/videoGuides';
import { useScrollReset } from '../../hooks/useScrollReset';
import { VIDEO_ASSETS } from '../../services/media/guideAssets.service';
import { createStyleHook, RADIUS } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';

const ASPECT_RATIO = VIDEO_SIZE.width / VIDEO_SIZE.height;
const MAX_WINDOW_HEIGHT_FRACTION = 0.68;
const END_TOLERANCE_S = 0.2;

function playFromTime(player: VideoPlayer, timeS: number): void {
  player.currentTime = timeS;
  player.play();
}

function togglePlayback(player: VideoPlayer): void {
  if (player.playing) {
    player.pause();
  } else if (player.currentTime >= player.duration - END_TOLERANCE_S) {
    // The native players do not rewind when `play` is called at the end.
    playFromTime(player, 0);
  } else {
    player.play();
  }
}

export function VideoGuideScreen({ route }: ScreenProps<'VideoGuide'>): ReactElement {
  const { videoId } = route.params;
  const styles = useStyles();
  const [scrollRef, scrollToTop] = useScrollReset();
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO;
  const player = useVideoPlayer(VIDEO_ASSETS[videoId], (newPlayer) => {
    // The videos are silent, and a muted player does not interrupt other audio.
    newPlayer.muted = true;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  function playCaption(captionIndex: number): void {
    scrollToTop();
    playFromTime(player, captionIndex * CAPTION_DURATION_S);
  }

  return (
    <Screen
      title={VIDEO_GUIDES[videoId].title}
      scrollRef={scrollRef}
      footer={
        status !== 'error' && (
          <Button
            label={isPlaying ? 'Pause' : 'Play'}
            icon={isPlaying ? 'pause' : 'play'}
            onPress={() => togglePlayback(player)}
          />
        )
      }
    >
      <Panes>
        {status === 'error' ? (
          <Banner
            tone="fault"
            message="This phone could not play the video. Read its captions below."
          />
        ) : (
          <View style={[styles.frame, { maxWidth }]}>
            <View style={styles.aspectBox}>
              {/* Android's default surface view ignores the rounded corners. */}
              <VideoView
                player={player}
                playsInline
                surfaceType="textureView"
                style={styles.video}
              />
            </View>
          </View>
        )}
        <ListGroup title="Captions">
          {listCaptions(videoId).map((caption, captionIndex) => (
            <ListRow
              key={caption}
              label={caption}
              accessory={status !== 'error' && <Icon name="play" color="action" />}
              onPress={status === 'error' ? undefined : () => playCaption(captionIndex)}
            />
          ))}
        </ListGroup>
      </Panes>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.sky,
    overflow: 'hidden',
  },
  aspectBox: { aspectRatio: ASPECT_RATIO },
  video: { width: '100%', height: '100%' },
}));
