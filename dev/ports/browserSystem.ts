import type { SystemActions } from '@boresight/mobile/src/types/ports.types';
import type { SystemRequest } from '../appBridge';
import { getCacheFileName } from './browserFiles';

/** Outside a frame `window.parent` is the window itself, which is where tests listen. */
function dispatchSystemRequest(detail: SystemRequest): void {
  window.parent.dispatchEvent(new CustomEvent('systemrequest', { detail }));
}

export function downloadFile(url: string, fileName = ''): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const browserSystem: SystemActions = {
  async shareFile(uri) {
    if (new URL(uri, location.href).origin !== location.origin) {
      throw new Error(`shareFile() accepts only local files, received ${uri}`);
    }
    downloadFile(uri, getCacheFileName(uri));
  },
  shareText: async (text) => dispatchSystemRequest({ kind: 'shareText', text }),
  openAppSettings: async () => dispatchSystemRequest({ kind: 'openAppSettings' }),
};
