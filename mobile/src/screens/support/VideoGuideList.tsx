import { useMemo, type ReactElement } from 'react';
import { Section } from '../../components/base/ListGroup';
import { ThumbnailCard } from '../../components/support/ThumbnailCard';
import { CAPTION_DURATION_S, listCaptions, VIDEO_GUIDES } from '../../constants/guides/videoGuides';
import { renderThumbnail } from '../../domain/illustration/sceneRenderer';
import { listKeys } from '../../domain/objectKeys';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VideoId } from '../../types/guide.types';

function VideoCard({ videoId }: { videoId: VideoId }): ReactElement {
  const navigation = useAppNavigation();
  const { title, summary, thumbnail } = VIDEO_GUIDES[videoId];
  const drawing = useMemo(() => renderThumbnail(title, thumbnail), [title, thumbnail]);
  const durationS = listCaptions(videoId).length * CAPTION_DURATION_S;
  return (
    <ThumbnailCard
      label={title}
      summary={`${summary}\n${durationS} seconds`}
      drawing={drawing}
      icon="play-circle"
      onPress={() => navigation.navigate('VideoGuide', { videoId })}
    />
  );
}

export function VideoGuideList(): ReactElement {
  return (
    <Section title="Video guides">
      {listKeys(VIDEO_GUIDES).map((videoId) => (
        <VideoCard key={videoId} videoId={videoId} />
      ))}
    </Section>
  );
}
