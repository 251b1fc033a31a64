import { PdfViewerScreen } from '../../screens/report/PdfViewerScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { ReportParams } from '../../types/routes/report.types';

export const reportRoutes: RouteGroup<ReportParams> = {
  screens: {
    PdfViewer: PdfViewerScreen,
  },
};
