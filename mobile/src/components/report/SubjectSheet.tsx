import type { ReactElement } from 'react';
import { PHOTO_SUBJECTS } from '../../constants/photoSubjects';
import { photoSubjectSchema, type PhotoSubject } from '../../types/report.types';
import { ListGroup } from '../base/ListGroup';
import { ListRow } from '../base/ListRow';
import { Pill } from '../base/Pill';
import { Sheet } from '../base/Sheet';

export const NO_SUBJECT_LABEL = 'Something else';

interface SubjectSheetProps {
  missingSubjects: readonly PhotoSubject[];
  onSelect: (subject: PhotoSubject | null) => void;
  onClose: () => void;
}

export function SubjectSheet({
  missingSubjects,
  onSelect,
  onClose,
}: SubjectSheetProps): ReactElement {
  function selectSubject(subject: PhotoSubject | null): void {
    onSelect(subject);
    onClose();
  }

  return (
    <Sheet title="What does it show?" onClose={onClose}>
      <ListGroup>
        {photoSubjectSchema.options.map((subject) => (
          <ListRow
            key={subject}
            label={PHOTO_SUBJECTS[subject].label}
            accessory={
              !missingSubjects.includes(subject) && <Pill label="Taken" tone="good" icon="check" />
            }
            onPress={() => selectSubject(subject)}
          />
        ))}
        <ListRow label={NO_SUBJECT_LABEL} accessory={null} onPress={() => selectSubject(null)} />
      </ListGroup>
    </Sheet>
  );
}
