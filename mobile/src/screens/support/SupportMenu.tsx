import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { GUIDE_GROUPS, GUIDES } from '../../constants/guides/guides';
import { UNKNOWN_VALUE } from '../../domain/format/units';
import { listKeys } from '../../domain/objectKeys';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { loadManualUri } from '../../services/media/guideAssets.service';
import { getAppVersion } from '../../services/system/appVersion.service';
import { ActionRow } from './ActionRows';
import { VideoGuideList } from './VideoGuideList';

const MANUAL = { title: 'Installer’s manual', fileName: 'Boresight-manual.pdf' };

function ProblemGroup(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title="Fix a problem">
      <ListRow
        label="Troubleshooting"
        hint="Starts from the live readings"
        icon="help-circle"
        onPress={() => navigation.navigate('Symptoms')}
      />
      <ListRow
        label="Recovery actions"
        hint="Reconnect, resend or recalibrate"
        icon="refresh-cw"
        onPress={() => navigation.navigate('RecoveryActions')}
      />
      <ActionRow action="shareDiagnostics" />
    </ListGroup>
  );
}

function GuidesGroup(): ReactElement {
  const navigation = useAppNavigation();
  const [openManual] = useAsyncAction(
    async () => navigation.navigate('PdfViewer', { ...MANUAL, uri: await loadManualUri() }),
    'Could not open the manual',
  );
  return (
    <ListGroup title="Guides">
      <ListRow
        label={GUIDES.overview.title}
        hint="The whole job, from survey to report"
        icon="map"
        onPress={() => navigation.navigate('Guide', { guideId: 'overview' })}
      />
      <ListRow
        label={GUIDES.safety.title}
        hint="Six hazards to check on every site"
        icon="shield"
        onPress={() => navigation.navigate('Guide', { guideId: 'safety' })}
      />
      {listKeys(GUIDE_GROUPS).map((groupId) => {
        const { title, summary, icon } = GUIDE_GROUPS[groupId];
        return (
          <ListRow
            key={groupId}
            label={title}
            hint={summary}
            icon={icon}
            onPress={() => navigation.navigate('GuideGroup', { groupId })}
          />
        );
      })}
      <ListRow
        label={MANUAL.title}
        hint="Every guide in one PDF"
        icon="file-text"
        onPress={openManual}
      />
    </ListGroup>
  );
}

function VersionGroup(): ReactElement {
  const { version, build, platform } = getAppVersion();
  return (
    <ListGroup title="About Boresight">
      <ListRow label="Version" value={version ?? UNKNOWN_VALUE} />
      {build !== null && <ListRow label="Build" value={build} />}
      <ListRow label="System" value={platform} />
    </ListGroup>
  );
}

export function SupportMenu(): ReactElement {
  return (
    <Panes>
      <>
        <ProblemGroup />
        <GuidesGroup />
      </>
      <>
        <VideoGuideList />
        <VersionGroup />
      </>
    </Panes>
  );
}
