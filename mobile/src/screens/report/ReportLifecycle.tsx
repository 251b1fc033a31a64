import { noop } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { playSuccessHaptic } from '../../services/system/haptics.service';
import { resumePendingImport } from '../../store/report/photoImportStore';
import {
  listRunningJobIds,
  recordServiceTest,
  serviceTestStore,
} from '../../store/report/serviceTestStore';
import { showToast } from '../../store/system/dialogStore';
import type { JobParam } from '../../types/routes/jobs.types';

function announceTestEnd(): void {
  playSuccessHaptic();
  showToast('Service test finished');
}

function ServiceTestRecorder({ installationId }: JobParam): null {
  useScreenAwake();
  useEffect(() => recordServiceTest(installationId, announceTestEnd), [installationId]);
  return null;
}

/** Keeps each service test running on any screen. After a restart it resumes when its job opens. */
export function ReportLifecycle(): ReactElement[] {
  const runningJobIds = useStore(serviceTestStore, useShallow(listRunningJobIds));
  useEffect(() => void resumePendingImport().catch(noop), []);
  return runningJobIds.map((id) => <ServiceTestRecorder key={id} installationId={id} />);
}
