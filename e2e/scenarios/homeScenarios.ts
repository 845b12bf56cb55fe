import {
  BLOCK_OPERATIONS,
  setControls,
  UNBLOCK_OPERATIONS,
} from '../support/app';
import { dragElement } from '../support/gestures';
import { tapElement } from '../support/tap';
import type { Driver, ScreenScenario } from './driver';

const LONG_NAMES = ['Muhammad Abdul Rahman', 'Muhammad Abdul Hakim'] as const;

const tapBackButton = async ({ page, t }: Driver): Promise<void> => {
  const backButton = page.getByRole('button', {
    name: t('common.back'),
    exact: true,
  });
  await tapElement(backButton.last());
};

const tapDialogButton = ({ page }: Driver, label: string): Promise<void> =>
  tapElement(
    page
      .locator('[role$="dialog"]')
      .getByRole('button', { name: label, exact: true }),
  );

const openTravelerSheet = ({ page }: Driver): Promise<void> =>
  tapElement(page.getByTestId('traveler-options'));

const typeName = async (driver: Driver, name: string): Promise<void> => {
  await openTravelerSheet(driver);
  await driver.tapButton(driver.t('travelers.rename'));
  await driver.page.getByRole('textbox').fill(name);
};

export const runTravelersScenario: ScreenScenario = async (driver) => {
  const { page, t, launchApp, tapButton, importSample, inspectState } = driver;
  await launchApp();
  await inspectState('home-first-run', t('home.headline'));
  await tapButton(t('home.hideNotice'));
  await importSample('visa', 'portrait');
  await page.getByText(t('visaEditor.headOk')).waitFor();
  await tapBackButton(driver);
  await inspectState('home-one-traveler', t('home.finish.visa'));
  await openTravelerSheet(driver);
  await inspectState('traveler-sheet', t('travelers.exportHint'));
  await tapButton(t('travelers.rename'));
  await page.getByRole('textbox').fill(LONG_NAMES[0]);
  await setControls(page, { failure: 'diskFull' });
  await tapDialogButton(driver, t('travelers.saveName'));
  await inspectState('traveler-rename-failed', t('error.storageFull'));
  await setControls(page, { failure: 'none' });
  await tapDialogButton(driver, t('common.cancel'));
  await inspectState('traveler-discard', t('travelers.discardTitle'));
  await tapDialogButton(driver, t('travelers.keepEditing'));
  await tapDialogButton(driver, t('travelers.saveName'));

  await tapElement(page.getByTestId('project-options'));
  await inspectState('project-sheet', t('travelers.move'));
  await tapButton(t('travelers.move'));
  await inspectState('project-move', t('travelers.new'));
  await tapButton(t('travelers.new'));
  await page.getByRole('radio', { checked: true }).getByText('2').waitFor();
  await typeName(driver, LONG_NAMES[1]);
  await inspectState('traveler-rename', t('travelers.nameHint'));
  await tapDialogButton(driver, t('travelers.saveName'));
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await inspectState('home-long-names', t('home.projects'));

  await dragElement(page.getByTestId('project-row'), { x: -120, y: 0 });
  await inspectState('home-swiped', t('home.projects'));
  await tapElement(page.getByTestId('swipe-delete'));
  await inspectState('project-delete-dialog', t('home.deleteTitle'));
  await tapDialogButton(driver, t('common.delete'));
  await inspectState('home-no-projects', t('home.emptyTitle'));
  await openTravelerSheet(driver);
  await tapButton(t('travelers.delete'));
  await inspectState('traveler-delete-dialog', t('travelers.deleteTitle'));
};

export const runExportAllScenario: ScreenScenario = async (driver) => {
  const { page, t, launchApp, tapButton, importSample, inspectState } = driver;
  await launchApp();
  await tapButton(t('home.hideNotice'));
  await importSample('visa', 'portrait');
  await page.getByText(t('visaEditor.headOk')).waitFor();
  await tapBackButton(driver);
  await importSample('passport', 'passport');
  await page.getByText(t('passportEditor.pageFound')).waitFor();
  await tapBackButton(driver);
  await setControls(page, BLOCK_OPERATIONS);
  await tapButton(t('exportAll.title'));
  await inspectState(
    'export-checking',
    t('exportAll.checking', { position: 1, total: 2 }),
  );
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('export-one-traveler', t('exportAll.cost', { count: 2 }));
  await tapButton(t('exportAll.share', { count: 3 }));

  await tapButton(t('travelers.addLabel'));
  await tapButton(t('source.chooseFromLibraryHint'));
  await tapElement(page.getByTestId('photo-landscape'));
  await page.getByText(t('warning.faceNotFound.title')).waitFor();
  await tapBackButton(driver);
  await tapButton(t('exportAll.title'));
  await inspectState('export-issues', t('exportAll.locked'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .tap({ position: { x: 20, y: 20 } });
  await tapElement(page.getByRole('radio').first());
  await inspectState('home-family', t('preview.next.formGuide'));
};

export const runPreferencesScenario: ScreenScenario = async (driver) => {
  const { page, t, launchApp, tapButton, importSample, inspectState } = driver;
  await launchApp();
  await importSample('visa', 'landscape');
  await page.getByText(t('warning.faceNotFound.title')).waitFor();
  await tapBackButton(driver);
  await tapButton(t('home.hideNotice'));
  await tapButton(t('language.title'));
  await inspectState('language', t('language.system'));
  await tapBackButton(driver);
  await tapButton(t('settings.title'));
  await inspectState('settings', t('settings.appearance'));
  await tapButton(t('settings.deleteAll'));
  await inspectState('settings-delete-dialog', t('settings.deleteAllTitle'));
  await tapDialogButton(driver, t('common.delete'));
  await inspectState('settings-deleted', t('settings.nothingToDelete'));
};
