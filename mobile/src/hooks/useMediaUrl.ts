import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { getMediaUrl, mediaQueueStore } from '../store/media/mediaQueueStore';
import { useRecord } from './useRecords';

/** The URI of a stored or queued file. Null until it is resolved, and for a null `key`. */
export function useMediaUrl(key: string | null): string | null {
  const queuedUri = useRecord(mediaQueueStore, key ?? '')?.sourceUri;
  const [resolved, setResolved] = useState<{ key: string; url: string }>();

  useEffect(() => {
    let isCurrent = true;
    if (key !== null) {
      getMediaUrl(key).then((url) => isCurrent && setResolved({ key, url }), noop);
    }
    return () => {
      isCurrent = false;
    };
  }, [key, queuedUri]);

  return resolved?.key === key ? resolved.url : null;
}
