import { createTestServices } from '@dev/testing/createTestServices';
import { createMrz } from '@dev/testing/passports/identities';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredPassport,
  getStoredVisa,
  seedProject,
} from '@dev/testing/seedProjects';
import { seedVerdict } from '@dev/testing/seedVerdict';
import {
  getButton,
  getButtonNames,
  pressButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import { toWarningResult } from '@/imaging/checks/checkResult';

const GUIDE_URL = '/guide/traveler-1';
const HOLDER = {
  surname: 'SAMPLE',
  givenNames: 'ALEX',
  birthDate: '1990-01-01',
};
const COVERED_MRZ = toWarningResult('mrz', {
  warning: 'mrzUnreadable',
  remedy: 'retake',
  cause: 'covered',
});

/** Opens the guide of a traveler with a saved photo and a passport page. */
const renderGuide = async (
  inspection: object = { mrz: createMrz() },
  fields = {},
) => {
  const services = createTestServices();
  await seedVerdict(
    services,
    {},
    { fields: { status: 'saved', outputBytes: 38_000 } },
  );
  await seedVerdict(services, inspection, {
    kind: 'passport',
    fields: { holder: HOLDER, outputBytes: 286_000, ...fields },
  });
  return renderApp(services, { initialUrl: GUIDE_URL });
};

const renderGuideWithoutPassport = async () => {
  const services = createTestServices();
  await seedProject(services);
  return renderApp(services, { initialUrl: GUIDE_URL });
};

describe('files', () => {
  it('lists them in upload order with their status', async () => {
    await renderGuide(undefined, { status: 'shared' });

    expect(
      getButtonNames(/^(Passport page|Visa photo|Passport as PDF),/),
    ).toEqual([
      'Passport page, Shared · JPG,\u00A0286\u00A0KB',
      'Visa photo, In your photos · JPG,\u00A038\u00A0KB',
      'Passport as PDF, Only if a later field asks for it',
    ]);
  });

  it('saves a draft from its row', async () => {
    await renderGuide();

    await pressButton('Save: Passport page');

    expect(getButton(/^Passport page, In your photos/)).toBeVisible();
  });

  it.each([
    ['Share: Passport page', 'image/jpeg'],
    ['Share: Passport as PDF', 'application/pdf'],
  ])('"%s" shares %s', async (label, mimeType) => {
    const { sharing } = await renderGuide();

    await pressButton(label);

    expect(sharing.sharedFiles).toMatchObject([{ mimeType }]);
  });

  it('opens the source picker with travelerId for a missing file', async () => {
    await renderGuideWithoutPassport();

    await pressButton(/^Passport page, Not created yet/);

    expect(screen).toHavePathnameWithParams(
      '/source?kind=passport&travelerId=traveler-1',
    );
  });

  it('judges a file that has no verdict', async () => {
    const services = await renderGuideWithoutPassport();

    expect(getStoredVisa(services).verdict).not.toBeNull();
  });

  it('marks a file that cannot be judged as not checked', async () => {
    const services = createTestServices();
    await seedProject(services);
    services.fileSystem.isDiskFull = true;

    await renderApp(services, { initialUrl: GUIDE_URL });

    expect(getButton('Visa photo, Not saved yet · Not checked')).toBeVisible();
  });
});

describe('passport fields', () => {
  it('copies each of the six values', async () => {
    const { clipboard } = await renderGuide();

    for (const name of getButtonNames(/, copy$/)) await pressButton(name);

    expect(clipboard.copiedTexts).toEqual([
      'SAMPLE',
      'ALEX',
      'X0000000',
      'UTO',
      'Jan 1, 1990',
      'Jan 1, 2035',
    ]);
  });

  it('disables a field that is empty in the MRZ', async () => {
    await renderGuide({ mrz: createMrz({ name: 'SAMPLE' }) });

    expect(getButton('Given names Not stated, copy')).toBeDisabled();
  });

  it('shows the cause of mrzUnreadable', async () => {
    await renderGuide({ checks: [COVERED_MRZ] });

    expect(
      screen.getByText(/^Something covers the bottom lines .* retake\.$/),
    ).toBeVisible();
  });

  it('opens the source picker with retakeId after mrzUnreadable', async () => {
    const services = await renderGuide({ checks: [COVERED_MRZ] });

    await pressButton('Retake passport page');

    expect(screen).toHavePathnameWithParams(
      `/source?kind=passport&retakeId=${getStoredPassport(services).id}`,
    );
  });
});

describe('refusals', () => {
  it('opens the Preview of a large file with the small byte limit', async () => {
    const services = await renderGuide();
    await pressButton('If the form refuses a file');

    await pressButton('Make the page smaller');

    const { id, byteLimit } = getStoredPassport(services);
    expect(byteLimit).toBe('small');
    expect(screen).toHavePathname(`/preview/${id}`);
  });

  it('opens the source picker with the visa photo’s retakeId', async () => {
    const services = await renderGuide();
    await pressButton('If the form refuses a file');

    await pressButton('Retake visa photo');

    expect(screen).toHavePathnameWithParams(
      `/source?kind=visa&retakeId=${getStoredVisa(services).id}`,
    );
  });
});

it('opens the official site', async () => {
  const { linking } = await renderGuide();

  await pressButton('Open the official site');

  expect(linking.openedUrls).toEqual(['https://evisa.imigrasi.go.id']);
});

it('returns Home after deleting the traveler from the menu', async () => {
  await renderGuide();
  await pressButton('More options');
  await pressButton('Delete traveler');

  await pressButton('Delete');

  expect(screen).toHavePathname('/');
});
