import { renderPreview, renderVerdict } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { createMrz } from '@dev/testing/passports/identities';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredPassport,
  getStoredVisa,
  seedProject,
  seedTraveler,
} from '@dev/testing/seedProjects';
import { PASSED_CHECKS } from '@dev/testing/seedVerdict';
import { getAnnouncements, setWindowMetrics } from '@dev/testing/systemEvents';
import {
  getButton,
  getButtonNames,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { toWarningResult } from '@/imaging/checks/checkResult';

const HEAD_TOO_SMALL = toWarningResult('framing', {
  warning: 'headTooSmall',
  remedy: 'adjust',
});
const BLUR = toWarningResult('sharpness', {
  warning: 'blur',
  remedy: 'retake',
});
const MRZ_GLARE = toWarningResult('mrz', {
  warning: 'mrzUnreadable',
  remedy: 'retake',
  cause: 'glare',
  region: { left: 0.5, top: 0.8, width: 0.1, height: 0.1 },
});

describe('passed checks', () => {
  it('reports no problems for the sample portrait', async () => {
    await renderPreview();

    expect(screen.getByText('No problems found')).toBeVisible();
  });

  it('expands the list on a tap', async () => {
    await renderVerdict();
    expect(screen.queryByText('Sharpness')).toBeNull();

    await pressButton('No problems found, 2 checks passed');

    expect(screen.getByLabelText('Sharpness, Passed')).toBeVisible();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with suggestsSmallerHead %s shows %i tips',
    async (suggestsSmallerHead, count) => {
      await renderVerdict({ suggestsSmallerHead });

      expect(screen.queryAllByText(/zoom out a little/)).toHaveLength(count);
    },
  );
});

describe('problems', () => {
  it('opens the editor on Adjust', async () => {
    const services = await renderVerdict({ checks: [HEAD_TOO_SMALL] });

    await pressButton('Adjust');

    expect(screen).toHavePathname(`/editor/${getStoredVisa(services).id}`);
  });

  it('announces the worst problem with its advice', async () => {
    await renderVerdict({ checks: [HEAD_TOO_SMALL, BLUR] });

    expect(getAnnouncements()).toContain(
      'Looks blurry. Hold the phone still in good light and retake.',
    );
  });

  it('omits the zoom advice when the worst remedy is retake', async () => {
    await renderVerdict({
      checks: [HEAD_TOO_SMALL, BLUR],
      suggestsSmallerHead: true,
    });

    expect(screen.getByText('Head too small')).toBeVisible();
    expect(screen.queryByText(/zoom|drag/i)).toBeNull();
  });

  it.each([
    ['adjust', /^Turn the dial/],
    ['retake', /^This photo can’t be leveled/],
  ] as const)(
    'selects the headTilted advice for the remedy %s',
    async (remedy, advice) => {
      await renderVerdict({
        checks: [toWarningResult('pose', { warning: 'headTilted', remedy })],
      });

      expect(screen.getByText(advice)).toBeVisible();
    },
  );

  it('keeps Save JPG enabled', async () => {
    await renderVerdict({ checks: [BLUR] });

    expect(getButton('Save JPG')).toBeEnabled();
  });

  it('reports a photo without a face', async () => {
    await renderPreview({ sampleId: 'landscape' });

    expect(screen.getByText('Face not found')).toBeVisible();
  });
});

describe('in a short window', () => {
  const renderShortWindow = async () => {
    const services = await renderVerdict({ checks: [BLUR] });
    act(() =>
      setWindowMetrics({ width: 320, height: 568, scale: 2, fontScale: 1 }),
    );
    return services;
  };

  it('moves the remedy to the footer, after the Back to edit row', async () => {
    await renderShortWindow();

    expect(getButtonNames(/^(Retake|Back to edit|Save JPG)$/)).toEqual([
      'Back to edit',
      'Retake',
      'Save JPG',
    ]);
  });

  it('opens the editor from the Back to edit row', async () => {
    const services = await renderShortWindow();

    await pressButton('Back to edit');

    expect(screen).toHavePathname(`/editor/${getStoredVisa(services).id}`);
  });
});

describe('checks that did not run', () => {
  /** Opens Preview on a project that is neither detected nor judged. */
  const renderWithPendingDetection = async (services) => {
    const fields: object = { detection: { status: 'pending' } };
    const { id } = await seedProject(services, { fields });
    await renderApp(services, { initialUrl: `/preview/${id}` });
  };

  it('lists a skipped topic instead of "No problems found"', async () => {
    await renderVerdict({
      checks: [...PASSED_CHECKS, { topic: 'framing', status: 'skipped' }],
    });

    expect(screen.getByText(/^Not checked.*: Head framing$/)).toBeVisible();
    expect(screen.queryByText('No problems found')).toBeNull();
  });

  it('shows a detector error instead of "Face not found"', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.faceDetection, 'detectFaces')
      .mockRejectedValue(new Error('Not linked'));

    await renderWithPendingDetection(services);

    expect(screen.getByText('Face detection didn’t run')).toBeVisible();
    expect(screen.queryByText(/Face not found|No problems found/)).toBeNull();
  });

  it('runs the detector again on Try again', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.faceDetection, 'detectFaces')
      .mockRejectedValueOnce(new Error('Not linked'));
    await renderWithPendingDetection(services);

    await pressButton('Try again');

    expect(getStoredVisa(services).detection.status).toBe('done');
  });

  it('recovers from a readFile error on Try again', async () => {
    const services = createTestServices();
    const { id } = await seedProject(services, {
      isJudged: true,
      fields: { verdict: null },
    });
    const readFile = jest
      .spyOn(services.fileSystem, 'readFile')
      .mockRejectedValue(new Error('I/O error'));
    await renderApp(services, { initialUrl: `/preview/${id}` });
    expect(screen.getByText('Couldn’t check this file')).toBeVisible();
    readFile.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('No problems found')).toBeVisible();
  });
});

describe('passport', () => {
  const ALEX = {
    surname: 'SAMPLE',
    givenNames: 'ALEX',
    birthDate: '1990-01-01',
  };
  const renderPassportWithMrz = (overrides = {}) =>
    renderVerdict(
      { mrz: createMrz(overrides) },
      { kind: 'passport', fields: { holder: ALEX } },
    );

  it('shows the fields of the MRZ and the last arrival date', async () => {
    await renderPassportWithMrz({ expiryDate: '450101' });

    expect(screen.getByTestId('passport-details')).toHaveTextContent(
      /SAMPLE, ALEX.*X0000000.*Jan 1, 1990.*Jan 1, 2045.*Valid for arrival until Jul 1, 2044$/,
    );
  });

  it.each([
    [-1, 'This passport has expired'],
    [3, 'Under six months left'],
  ])(
    'with an expiry in %i months shows the renewPassport remedy instead of Retake',
    async (monthCount, title) => {
      await renderPassportWithMrz({
        expiryDate: format(addMonths(new Date(), monthCount), 'yyMMdd'),
      });

      expect(screen.getByText(title)).toBeVisible();
      expect(getButton('Use another passport')).toBeVisible();
      expect(queryButton('Retake')).toBeNull();
    },
  );

  it('shows the cause of mrzUnreadable', async () => {
    await renderVerdict({ checks: [MRZ_GLARE] }, { kind: 'passport' });

    expect(screen.getByText('Glare hides the bottom lines')).toBeVisible();
  });

  it('outlines the region of the worst problem', async () => {
    await renderVerdict({ checks: [MRZ_GLARE] }, { kind: 'passport' });

    // The image is 358 points wide, and the outline is 6 points outside the region.
    expect(
      screen.getByTestId('problem-region', { includeHiddenElements: true }),
    ).toHaveStyle({ left: 173 });
  });

  describe('of another holder', () => {
    const renderMismatchedHolder = () => {
      const services = createTestServices();
      seedTraveler(services, { typedName: 'Kim' });
      seedTraveler(services, { id: 'alex', typedName: 'Alex' });
      seedTraveler(services, { id: 'robin', typedName: 'Robin' });
      return renderVerdict(
        { mrz: createMrz() },
        { services, kind: 'passport', fields: { holder: null } },
      );
    };

    it('lists only the travelers whose name matches', async () => {
      await renderMismatchedHolder();

      expect(getButtonNames(/^Move to/)).toEqual(['Move to Alex']);
    });

    it.each([
      ['Move to Alex', /^Alex · Passport page$/],
      ['Keep with Kim', /^Kim · Passport page$/],
      ['A new traveler', /^Alex Sample · Passport page$/],
    ])('assigns the project on "%s"', async (answer, title) => {
      const services = await renderMismatchedHolder();

      await pressButton(answer);

      expect(screen.getByRole('heading', { name: title })).toBeVisible();
      expect(getStoredPassport(services).holder).toEqual(ALEX);
    });
  });
});
