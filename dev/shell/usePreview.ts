import { type RefObject, useEffect, useState } from 'react';

import { type Controls, createControlsQuery } from '../browser/controls';
import { PREVIEW_CHANGE_EVENT } from '../browser/events';
import {
  type LaunchAction,
  type LaunchOptions,
  storeControls,
} from '../browser/launchOptions';
import type { PreviewApi, PreviewState } from '../browser/previewApi';

export interface PreviewSession {
  /** Changes on each restart, to mount a new iframe. */
  launchCount: number;
  appUrl: string;
  controls: Controls;
  /** Null while the app loads. */
  app: { api: PreviewApi; state: PreviewState } | null;
  changeControls(changes: Partial<Controls>): void;
  restartApp(actions?: LaunchAction[]): void;
}

const createAppUrl = (actions: LaunchAction[]): string => {
  const query = new URLSearchParams(actions.map((action) => [action, '1']));
  return `${window.location.pathname}?${query}`;
};

/** Connects the desktop page to the app in `frameRef` and writes the controls to the URL. */
export const usePreview = (
  frameRef: RefObject<HTMLIFrameElement | null>,
  launchOptions: LaunchOptions,
): PreviewSession => {
  const [controls, setControls] = useState(launchOptions.controls);
  const [app, setApp] = useState<PreviewSession['app']>(null);
  const [launch, setLaunch] = useState({
    count: 0,
    actions: launchOptions.actions,
  });

  useEffect(() => {
    const readAppState = (): void => {
      const api = frameRef.current?.contentWindow?.preview;
      setApp(api ? { api, state: api.getState() } : null);
    };
    window.addEventListener(PREVIEW_CHANGE_EVENT, readAppState);
    return () => window.removeEventListener(PREVIEW_CHANGE_EVENT, readAppState);
  }, [frameRef]);

  useEffect(() => {
    const url = new URL(window.location.href);
    url.search = `${createControlsQuery(controls)}`;
    window.history.replaceState(null, '', url);
  }, [controls]);

  const restartApp = (actions: LaunchAction[] = []): void => {
    setApp(null);
    setLaunch(({ count }) => ({ count: count + 1, actions }));
  };

  const changeControls = (changes: Partial<Controls>): void => {
    const nextControls = { ...controls, ...changes };
    setControls(nextControls);
    storeControls(nextControls);
    const isReadAtLaunch =
      changes.os !== undefined ||
      changes.failure === 'storageLoad' ||
      changes.priorPurchase === 'synced';
    if (app && !isReadAtLaunch) app.api.setControls(changes);
    else restartApp();
  };

  return {
    launchCount: launch.count,
    appUrl: createAppUrl(launch.actions),
    controls,
    app,
    changeControls,
    restartApp,
  };
};
