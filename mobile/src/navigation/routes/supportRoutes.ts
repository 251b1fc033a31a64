import { GuideGroupScreen } from '../../screens/support/GuideGroupScreen';
import { GuideScreen } from '../../screens/support/GuideScreen';
import { RecoveryActionsScreen } from '../../screens/support/RecoveryActionsScreen';
import { RemedyScreen } from '../../screens/support/RemedyScreen';
import { SupportScreen } from '../../screens/support/SupportScreen';
import { SymptomsScreen } from '../../screens/support/SymptomsScreen';
import { TroubleshootingScreen } from '../../screens/support/TroubleshootingScreen';
import { VideoGuideScreen } from '../../screens/support/VideoGuideScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { SupportParams } from '../../types/routes/support.types';

export const supportRoutes: RouteGroup<SupportParams> = {
  screens: {
    Support: SupportScreen,
    GuideGroup: GuideGroupScreen,
    Guide: GuideScreen,
    VideoGuide: VideoGuideScreen,
    Symptoms: SymptomsScreen,
    Troubleshooting: TroubleshootingScreen,
    Remedy: RemedyScreen,
    RecoveryActions: RecoveryActionsScreen,
  },
};
