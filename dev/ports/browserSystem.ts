import type { SystemActions } from '@boresight/mobile/src/types/ports.types';
import type { SystemRequest } from '../appBridge';
import { getCacheFileName } from './browserFiles';

/** Outside a frame `window.parent` is the window itself, which is where tests listen. */
function dispatchSystemRequest(detail: SystemRequest): void {
  window.parent.dispatchEvent(new CustomEvent('systemrequest', { detail }));
}

export const browserSystem: SystemActions = {
  async shareFile(uri) {
    if (new URL(uri, location.href).origin !== location.origin) {
      throw new Error(`shareFile() accepts only local files, received ${uri}`);
    }
    const link = document.createElement('a');
    link.href = uri;
    link.download = getCacheFileName(uri) ?? '';
    link.click();
  },
  shareText: async (text) => dispatchSystemRequest({ kind: 'shareText', text }),
  openAppSettings: async () => dispatchSystemRequest({ kind: 'openAppSettings' }),
};
