import type { ScreenScenario } from './driver';
import {
  runBusyStatesScenario,
  runDamagedDataScenario,
  runSourcesScenario,
} from './failureScenarios';
import {
  runPassportScenario,
  runVisaScenario,
  runWarningsScenario,
} from './projectScenarios';
import { runPaywallScenario, runPrivacyScenario } from './settingsScenarios';

/** Together these visit every screen in every state. Screenshots, layout and axe tests share them. */
export const SCREEN_SCENARIOS: Record<string, ScreenScenario> = {
  visa: runVisaScenario,
  passport: runPassportScenario,
  warnings: runWarningsScenario,
  sources: runSourcesScenario,
  busy: runBusyStatesScenario,
  'damaged data': runDamagedDataScenario,
  privacy: runPrivacyScenario,
  paywall: runPaywallScenario,
};
