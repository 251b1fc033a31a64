import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section } from '../../components/base/ListGroup';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getPaperSize, paperSizeStore, savePaperSize } from '../../store/report/paperSizeStore';
import type { PaperSize } from '../../types/report.types';
import type { JobParam } from '../../types/routes/jobs.types';

const PAPER_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

export function PaperSizeControl({ installationId }: JobParam): ReactElement {
  const paperSize = useStore(paperSizeStore, getPaperSize);
  const [selectPaperSize] = useAsyncAction(
    (selectedSize: PaperSize) => savePaperSize(installationId, selectedSize),
    'Could not save the paper size',
  );
  return (
    <Section title="Paper size">
      <SegmentedControl
        label="Paper size"
        options={PAPER_SIZE_OPTIONS}
        value={paperSize}
        onChange={selectPaperSize}
      />
    </Section>
  );
}
