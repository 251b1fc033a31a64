import { PdfViewerScreen } from '../../screens/report/PdfViewerScreen';
import { ReportCameraScreen } from '../../screens/report/ReportCameraScreen';
import { ReportLifecycle } from '../../screens/report/ReportLifecycle';
import { ReportPhotoScreen } from '../../screens/report/ReportPhotoScreen';
import { ReportPhotosScreen } from '../../screens/report/ReportPhotosScreen';
import { ReportReadingsScreen } from '../../screens/report/ReportReadingsScreen';
import { ReportScreen } from '../../screens/report/ReportScreen';
import { ServiceTestScreen } from '../../screens/report/ServiceTestScreen';
import { ServiceTestStrip } from '../../screens/report/ServiceTestStrip';
import { SignatureScreen } from '../../screens/report/SignatureScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { ReportParams } from '../../types/routes/report.types';

export const reportRoutes: RouteGroup<ReportParams> = {
  screens: {
    Report: ReportScreen,
    ReportPhotos: ReportPhotosScreen,
    ReportPhoto: ReportPhotoScreen,
    ReportCamera: ReportCameraScreen,
    ReportReadings: ReportReadingsScreen,
    ServiceTest: ServiceTestScreen,
    Signature: SignatureScreen,
    PdfViewer: PdfViewerScreen,
  },
  Lifecycle: ReportLifecycle,
  StatusStrip: ServiceTestStrip,
};
