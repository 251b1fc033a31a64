import { getPorts } from '../ports.service';

/** Opens the share sheet for `bytes`. The recipient sees `fileName`. */
export async function shareBytesAsFile(
  fileName: string,
  bytes: Uint8Array,
  mime: string,
): Promise<void> {
  const { files, system } = getPorts();
  await system.shareFile(await files.writeCacheFile(fileName, bytes, mime), mime);
}
