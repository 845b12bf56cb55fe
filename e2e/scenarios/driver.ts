import { join } from 'node:path';

import type { Controls } from '@dev/browser/controls';
import type { SampleId } from '@dev/samples';
import type { Locator, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { LANGUAGE_DEFINITIONS } from '@/i18n/languages';
import type { ProjectKind } from '@/types/project';
import type { Language } from '@/types/settings';

import { openApp } from '../support/app';
import { tapElement } from '../support/tap';

const SAMPLE_DIRECTORY = join(__dirname, '../../dev/samples');

/** Longer than any transition, so that an inspection measures the final layout. */
const TRANSITION_DURATION_MS = 320;

interface DriverOptions {
  language: Language;
  fontScale: number;
  /** Called in each state that the scenario reaches. */
  inspectState(stateName: string): Promise<void>;
}

/** Drives the app in any language, by message key. */
export interface Driver {
  page: Page;
  t: TFunction;
  launchApp(controls?: Partial<Controls>, path?: string): Promise<void>;
  /** The last match is on the topmost screen or dialog. */
  getButton(label: string): Locator;
  tapButton(label: string): Promise<void>;
  /** Starts a project from the library, on Home. */
  importSample(kind: ProjectKind, sampleId: SampleId): Promise<void>;
  /** Navigates from the source sheet to the editor with a file from dev/samples, or with JPEG bytes. */
  browseFile(file: string | Buffer): Promise<void>;
  /** Waits for `expectedText`, then inspects the screen. */
  inspectState(stateName: string, expectedText: string): Promise<void>;
  /** Opens Preview and waits for its checks. */
  openPreview(): Promise<void>;
}

export type ScreenScenario = (driver: Driver) => Promise<void>;

const createTranslator = (language: Language): Promise<TFunction> =>
  createInstance().init({
    lng: language,
    resources: {
      [language]: { translation: LANGUAGE_DEFINITIONS[language].messages },
    },
    interpolation: { escapeValue: false },
  });

export const createDriver = async (
  page: Page,
  { language, fontScale, inspectState }: DriverOptions,
): Promise<Driver> => {
  const t = await createTranslator(language);
  const getText = (text: string): Locator =>
    page.getByText(text).filter({ visible: true }).last();
  const getButton = (label: string): Locator =>
    page.getByRole('button', { name: label }).last();
  const tapButton = (label: string): Promise<void> =>
    tapElement(getButton(label));

  return {
    page,
    t,
    getButton,
    tapButton,
    launchApp: (controls, path) =>
      openApp(page, { fontScale, ...controls }, path),
    importSample: async (kind, sampleId) => {
      await tapElement(page.getByTestId(`card-${kind}`));
      await tapButton(t('source.chooseFromLibraryHint'));
      await tapElement(page.getByTestId(`photo-${sampleId}`));
    },
    browseFile: async (file) => {
      await tapButton(t('source.chooseFromLibraryHint'));
      const chooser = page.waitForEvent('filechooser');
      await tapButton(t('library.browseFiles'));
      await (
        await chooser
      ).setFiles(
        typeof file === 'string'
          ? join(SAMPLE_DIRECTORY, file)
          : { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file },
      );
    },
    inspectState: async (stateName, expectedText) => {
      await getText(expectedText).waitFor();
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await inspectState(stateName);
    },
    openPreview: async () => {
      await tapElement(
        page.getByRole('button', { name: t('common.preview'), exact: true }),
      );
      await page.getByTestId('output-image').scrollIntoViewIfNeeded();
      await getText(t('checks.running')).waitFor({ state: 'hidden' });
    },
  };
};
