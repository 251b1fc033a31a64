import { Banner } from '@boresight/mobile/src/components/base/Banner';
import { Icon } from '@boresight/mobile/src/components/base/Icon';
import { ListGroup } from '@boresight/mobile/src/components/base/ListGroup';
import { ListRow } from '@boresight/mobile/src/components/base/ListRow';
import { useState, type ReactElement } from 'react';
import type { Credentials } from '../appBridge';
import { getSamplePath, SAMPLE_ORIGIN, type SampleFile } from '../devApi';
import { downloadFile } from '../ports/browserSystem';
import { TEST_LOGINS } from '../testLogins';

interface StartTabProps {
  samples: SampleFile[];
  onSignIn: (credentials: Credentials) => Promise<void>;
}

export function StartTab({ samples, onSignIn }: StartTabProps): ReactElement {
  const [signInError, setSignInError] = useState<Error>();

  function signIn(credentials: Credentials): void {
    setSignInError(undefined);
    onSignIn(credentials).catch(setSignInError);
  }

  return (
    <>
      <ListGroup title="Test logins" footnote="Or create an account in the app: any address works.">
        {TEST_LOGINS.map(({ title, email, password }) => (
          <ListRow
            key={email}
            icon="log-in"
            label={`Sign in as ${title}`}
            hint={`${email} · ${password}`}
            onPress={() => signIn({ email, password })}
          />
        ))}
      </ListGroup>
      {signInError && <Banner tone="fault" message={signInError.message} />}
      <ListGroup title="Your first job">
        <ListRow
          icon="wifi"
          label="Connect"
          hint="A simulated terminal is at the offered address."
        />
        <ListRow
          icon="camera"
          label="Start an installation"
          hint="The scanner sees that terminal’s label."
        />
        <ListRow
          icon="file-text"
          label="Commission and report"
          hint="The pickers offer a sample ephemeris and photos."
        />
      </ListGroup>
      <ListGroup
        title="Sample files"
        footnote={`The app can also download ${SAMPLE_ORIGIN}/ltef.csv`}
      >
        {samples.map((sample) => (
          <ListRow
            key={sample.name}
            label={sample.description}
            hint={sample.name}
            accessory={<Icon name="download" color="action" />}
            onPress={() => downloadFile(getSamplePath(sample), sample.name)}
          />
        ))}
      </ListGroup>
    </>
  );
}
