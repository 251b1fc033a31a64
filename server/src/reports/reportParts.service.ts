import { countReportParts } from '../../../shared/cloudApi';
import { getPartCollection, type ReportReference } from '../database';

export async function listMissingPartIndexes(
  reference: ReportReference,
  sizeBytes: number,
): Promise<number[]> {
  const parts = await getPartCollection(reference).listDocuments();
  const storedIndexes = new Set(parts.map(({ id }) => Number(id)));
  const indexes = Array.from({ length: countReportParts(sizeBytes) }, (_, index) => index);
  return indexes.filter((index) => !storedIndexes.has(index));
}

export async function readReportBytes(reference: ReportReference): Promise<Buffer> {
  const { docs } = await getPartCollection(reference).get();
  const parts = docs.toSorted((first, second) => Number(first.id) - Number(second.id));
  return Buffer.concat(parts.map((part) => part.data().bytes));
}

/** One request for each part: deleted bytes count towards the 10 MiB limit of a batch. */
export async function deleteParts(reference: ReportReference): Promise<void> {
  const parts = await getPartCollection(reference).listDocuments();
  await Promise.all(parts.map((part) => part.delete()));
}
