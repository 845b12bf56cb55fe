import { tourBusyStates, tourDamagedData, tourSources } from './failureTours';
import { tourPassport, tourVisa, tourWarnings } from './projectTours';
import { tourPaywall, tourSettings } from './settingsTours';
import type { Tour } from './tour';

/** Together these visit every screen in every state. Screenshots, layout and axe tests share them. */
export const TOURS: Record<string, Tour> = {
  visa: tourVisa,
  passport: tourPassport,
  warnings: tourWarnings,
  sources: tourSources,
  busy: tourBusyStates,
  'damaged data': tourDamagedData,
  settings: tourSettings,
  paywall: tourPaywall,
};
