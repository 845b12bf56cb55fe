import {
  CONTROL_NAMES,
  type Controls,
  controlsSchema,
  createControlsQuery,
} from './controls';

/** Query parameters that apply once, at launch, and are not stored. */
const LAUNCH_ACTIONS = ['reinstall', 'erase', 'approvePurchase'] as const;

export type LaunchAction = (typeof LAUNCH_ACTIONS)[number];

export interface LaunchOptions {
  controls: Controls;
  actions: LaunchAction[];
}

/** The desktop page and its iframe share this session storage entry. */
const STORAGE_KEY = 'preview-controls';

export const storeControls = (controls: Controls): void =>
  sessionStorage.setItem(STORAGE_KEY, `${createControlsQuery(controls)}`);

/**
 * Reads the options and removes them from the URL, before the router reads it.
 * A URL with any control replaces all stored controls; a URL with none keeps them.
 */
export const readLaunchOptions = (): LaunchOptions => {
  const url = new URL(window.location.href);
  const { searchParams } = url;
  const query = CONTROL_NAMES.some((name) => searchParams.has(name))
    ? searchParams
    : new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
  const controls = controlsSchema.parse(Object.fromEntries(query));
  const actions = LAUNCH_ACTIONS.filter((name) => searchParams.has(name));

  storeControls(controls);
  for (const name of [...CONTROL_NAMES, ...actions]) searchParams.delete(name);
  window.history.replaceState(window.history.state, '', url);
  return { controls, actions };
};
