import { getDocumentAsync } from 'expo-document-picker';
import { assertEphemerisSize } from '../../domain/ephemeris/ephemerisReader';
import { getPorts } from '../ports.service';

interface PickedFile {
  fileName: string;
  bytes: Uint8Array;
}

/** Resolves to null when the user cancels. Any type is offered: the terminal validates it. */
export async function pickEphemerisDocument(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) {
    return null;
  }
  // Some Android providers report no size, so it is read from the file.
  const source = await getPorts().files.openByteSource(asset.uri);
  try {
    assertEphemerisSize(source.sizeBytes);
    return { fileName: asset.name, bytes: await source.readRange(0, source.sizeBytes) };
  } finally {
    source.close();
  }
}
