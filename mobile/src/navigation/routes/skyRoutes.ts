import { BlockageSettingsScreen } from '../../screens/position/BlockageSettingsScreen';
import { LoadDataScreen } from '../../screens/position/LoadDataScreen';
import { ObstructionAnalysisScreen } from '../../screens/position/ObstructionAnalysisScreen';
import { ObstructionScanScreen } from '../../screens/position/ObstructionScanScreen';
import { PreSetupScreen } from '../../screens/position/PreSetupScreen';
import { CompareSurveysScreen } from '../../screens/sky/CompareSurveysScreen';
import { SkyLifecycle } from '../../screens/sky/SkyLifecycle';
import { SurveyScreen } from '../../screens/sky/SurveyScreen';
import { SurveysScreen } from '../../screens/sky/SurveysScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { SkyParams } from '../../types/routes/sky.types';

export const skyRoutes: RouteGroup<SkyParams> = {
  screens: {
    PreSetup: PreSetupScreen,
    LoadData: LoadDataScreen,
    ObstructionScan: ObstructionScanScreen,
    BlockageSettings: BlockageSettingsScreen,
    ObstructionAnalysis: ObstructionAnalysisScreen,
    Surveys: SurveysScreen,
    Survey: SurveyScreen,
    CompareSurveys: CompareSurveysScreen,
  },
  Lifecycle: SkyLifecycle,
};
