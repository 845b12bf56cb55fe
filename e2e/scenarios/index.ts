import type { ScreenScenario } from './driver';
import * as editorScenarios from './editorScenarios';
import * as failureScenarios from './failureScenarios';
import * as homeScenarios from './homeScenarios';
import * as previewScenarios from './previewScenarios';
import * as settingsScenarios from './settingsScenarios';
import * as sourceScenarios from './sourceScenarios';

/** Together these visit every screen in every state. Screenshots, layout and axe tests share them. */
export const SCREEN_SCENARIOS: Record<string, ScreenScenario> = {
  ...homeScenarios,
  ...sourceScenarios,
  ...previewScenarios,
  ...editorScenarios,
  ...settingsScenarios,
  ...failureScenarios,
};
