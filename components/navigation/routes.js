import { accountRoutes } from '../account/routes';
import { aiChatRoutes } from '../aiChat/routes';
import { circlesRoutes } from '../circles/routes';
import { dailySignalRoutes } from '../dailySignal/routes';
import { journeyRoutes } from '../journey/routes';
import { libraryRoutes } from '../library/routes';
import { onboardingRoutes } from '../onboarding/routes';
import { panicFlowRoutes } from '../panicFlow/routes';
import { premiumRoutes } from '../premium/routes';
import { remindersRoutes } from '../reminders/routes';
import { safetyPlanRoutes } from '../safetyPlan/routes';
import { settingsRoutes } from '../settings/routes';
import { statsRoutes } from '../stats/routes';
import { supportServicesRoutes } from '../supportServices/routes';
import { toolsRoutes } from '../tools/routes';
import { whyVideoRoutes } from '../whyVideo/routes';
import { widgetsRoutes } from '../widgets/routes';

/**
 * Every screen of the root stack, as the props of Stack.Screen and two optional flags. A screen with
 * `hasLoadingState` opens before the history has loaded. One with `isPublic` also opens without the
 * app lock, so it must hide personal data itself.
 */
export const STACK_ROUTES = [
  {
    name: 'Tabs',
    hasLoadingState: true,
    getComponent: () => require('./TabNavigator').TabNavigator,
  },
  ...accountRoutes,
  ...aiChatRoutes,
  ...circlesRoutes,
  ...dailySignalRoutes,
  ...journeyRoutes,
  ...libraryRoutes,
  ...onboardingRoutes,
  ...panicFlowRoutes,
  ...premiumRoutes,
  ...remindersRoutes,
  ...safetyPlanRoutes,
  ...settingsRoutes,
  ...statsRoutes,
  ...supportServicesRoutes,
  ...toolsRoutes,
  ...whyVideoRoutes,
  ...widgetsRoutes,
];
