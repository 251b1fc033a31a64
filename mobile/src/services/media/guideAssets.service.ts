import { Asset } from 'expo-asset';
import commissionVideo from '../../../assets/guides/commission.mp4';
import manual from '../../../assets/guides/manual.pdf';
import positionVideo from '../../../assets/guides/position.mp4';
import prepareVideo from '../../../assets/guides/prepare.mp4';
import type { VideoId } from '../../types/guide.types';

/** expo-video plays an asset id from the app package, with no copy. */
export const VIDEO_ASSETS: Record<VideoId, number> = {
  prepare: prepareVideo,
  position: positionVideo,
  commission: commissionVideo,
};

/**
 * An Android release holds the manual as a raw resource, which neither the PDF view nor the share
 * sheet can read. There `downloadAsync` copies it to a cache file, with no network request.
 */
export async function loadManualUri(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(manual).downloadAsync();
  return localUri ?? uri;
}
