import { Button } from '@boresight/mobile/src/components/base/Button';
import { ListGroup } from '@boresight/mobile/src/components/base/ListGroup';
import { ListRow } from '@boresight/mobile/src/components/base/ListRow';
import { Screen } from '@boresight/mobile/src/components/base/Screen';
import type { ReactElement } from 'react';
import { fetchDevApi, getSamplePath, type SampleFile } from '../devApi';

/**
 * Expo's pickers click a hidden file input. Disabling it during that click keeps the browser's
 * dialog closed, so that `onRequest` can offer the samples first.
 */
export function interceptFileInputs(
  appDocument: Document,
  onRequest: (input: HTMLInputElement) => void,
): void {
  function handleClick({ target }: Event): void {
    const input = target as HTMLInputElement;
    if (input.type === 'file') {
      input.disabled = true;
      onRequest(input);
    }
  }
  appDocument.addEventListener('click', handleClick, { capture: true });
}

async function chooseSamples(input: HTMLInputElement, samples: SampleFile[]): Promise<void> {
  const transfer = new DataTransfer();
  for (const sample of samples) {
    const blob = await (await fetchDevApi(getSamplePath(sample))).blob();
    transfer.items.add(new File([blob], sample.name, { type: blob.type }));
  }
  input.files = transfer.files;
  input.dispatchEvent(new Event('change'));
}

function openBrowserDialog(input: HTMLInputElement): void {
  input.disabled = false;
  input.showPicker();
}

interface FilePickerProps {
  input: HTMLInputElement;
  samples: SampleFile[];
  onClose: () => void;
}

/** Stands in for the phone's document picker, photo library and camera app. */
export function FilePicker({ input, samples, onClose }: FilePickerProps): ReactElement {
  const kind = input.accept.includes('image/') ? 'photo' : 'document';
  const offeredSamples = samples.filter((sample) => sample.kind === kind);

  function createClosingHandler(action: () => unknown): () => void {
    return () => {
      action();
      onClose();
    };
  }

  return (
    <Screen
      title={kind === 'photo' ? 'Photos' : 'Files'}
      subtitle="Simulated system picker"
      footer={
        <Button
          label="Cancel"
          variant="secondary"
          onPress={createClosingHandler(() => input.dispatchEvent(new Event('cancel')))}
        />
      }
    >
      <ListGroup title="Samples">
        {offeredSamples.map((sample) => (
          <ListRow
            key={sample.name}
            icon={kind === 'photo' ? 'image' : 'file-text'}
            label={sample.description}
            hint={sample.name}
            onPress={createClosingHandler(() => chooseSamples(input, [sample]))}
          />
        ))}
        {kind === 'photo' && input.multiple && (
          <ListRow
            icon="layers"
            label="All sample photos"
            onPress={createClosingHandler(() => chooseSamples(input, offeredSamples))}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="folder"
          label="Choose from this computer"
          onPress={createClosingHandler(() => openBrowserDialog(input))}
        />
      </ListGroup>
    </Screen>
  );
}
