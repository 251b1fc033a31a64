import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { describeEphemerisFile } from '../../components/commission/EphemerisFileCard';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  selectEphemerisFile,
  useEphemerisFiles,
} from '../../store/commissioning/ephemerisFileStore';
import { EphemerisDownloadSheet } from './EphemerisDownloadSheet';

interface EphemerisSourcesProps {
  /** Omitted while picking a file is the page's main action. */
  onPickFile?: () => void;
  isDisabled?: boolean;
}

export function EphemerisSources({ onPickFile, isDisabled }: EphemerisSourcesProps): ReactElement {
  const [selectedFile, ...earlierFiles] = useEphemerisFiles();
  const [isDownloadOpen, setIsDownloadOpen] = useState(false);
  const [selectFile] = useAsyncAction(selectEphemerisFile, 'Could not select the file');
  return (
    <>
      <ListGroup title={selectedFile ? 'Get another file' : 'Get the file'}>
        {onPickFile && (
          <ListRow
            icon="folder"
            label="Choose a file"
            isDisabled={isDisabled}
            onPress={onPickFile}
          />
        )}
        <ListRow
          icon="download"
          label="Download from an address"
          isDisabled={isDisabled}
          onPress={() => setIsDownloadOpen(true)}
        />
      </ListGroup>
      {earlierFiles.length > 0 && (
        <ListGroup title="Use an earlier file">
          {earlierFiles.map((file) => (
            <ListRow
              key={file.mediaKey}
              icon="file-text"
              tone="neutral"
              label={file.fileName}
              hint={describeEphemerisFile(file)}
              isDisabled={isDisabled}
              onPress={() => selectFile(file)}
            />
          ))}
        </ListGroup>
      )}
      {isDownloadOpen && <EphemerisDownloadSheet onClose={() => setIsDownloadOpen(false)} />}
    </>
  );
}
