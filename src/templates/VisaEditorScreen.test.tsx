import {
  importSample,
  renderEditor,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { performDrag, pinchPhoto, twistPhoto } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import { SAMPLE_FACES } from '@dev/testing/sampleFaces';
import { getStoredVisa } from '@dev/testing/seedProjects';
import { getAnnouncements } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  performAccessibilityAction,
  pressButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import type { DetectedFace } from '@/types/visa';

/** Opens a new project whose face detection runs until `finishDetection` is called. */
const renderDetectingEditor = async () => {
  const services = await renderApp();
  let resolveFaces: (faces: DetectedFace[]) => void;
  jest.spyOn(services.faceDetection, 'detectFaces').mockReturnValue(
    new Promise((resolve) => {
      resolveFaces = resolve;
    }),
  );
  await importSample('visa', 'portrait');
  const finishDetection = (): Promise<void> => {
    resolveFaces(SAMPLE_FACES.portrait);
    return flushPendingUpdates();
  };
  return { services, finishDetection };
};

describe('detection', () => {
  it('shows the photo at once and enables Preview after detection', async () => {
    const { finishDetection } = await renderDetectingEditor();
    expect(screen.getByLabelText('Photo position')).toBeVisible();
    expect(screen.getByText('Finding your face…')).toBeVisible();
    expect(getButton('Preview')).toBeDisabled();

    await finishDetection();

    expect(getButton('Preview')).toBeEnabled();
  });

  it('keeps a crop that the user set during detection', async () => {
    const { services, finishDetection } = await renderDetectingEditor();
    const initialScale = getStoredVisa(services).adjust.scale;
    await pinchPhoto(3);

    await finishDetection();

    expect(getStoredVisa(services).adjust.scale).toBeCloseTo(3 * initialScale);
  });

  it('treats a detector failure as no face', async () => {
    const { faceDetection } = await renderApp();
    jest
      .spyOn(faceDetection, 'detectFaces')
      .mockRejectedValue(new Error('Model not loaded'));

    await importSample('visa', 'portrait');

    expect(screen.getByText('Face not found – align manually')).toBeVisible();
    expect(getButton('Preview')).toBeEnabled();
  });

  it('frames one of multiple faces and shows a notice', async () => {
    await renderApp();

    await importSample('visa', 'group');

    expect(screen.getByText('Multiple faces detected')).toBeVisible();
    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('advises a retake when no crop fits the head', async () => {
    const { faceDetection } = await renderApp();
    faceDetection.faces = [
      {
        box: { left: 300, top: 100, width: 1000, height: 1050 },
        eyes: null,
        chin: null,
      },
    ];

    await importSample('visa', 'landscape');

    expect(screen.getByText(/Retake it from farther away/)).toBeVisible();
  });
});

describe('chips', () => {
  it.each([
    ['Head too large', () => pinchPhoto(1.4)],
    ['Head too small', () => pinchPhoto(0.8)],
    ['Off-center', () => performDrag('crop-pan', { x: 40 })],
    ['Margin off', () => performDrag('crop-pan', { y: 40 })],
  ])('shows and announces "%s"', async (expectedLabel, performGesture) => {
    await renderEditor();

    await performGesture();

    expect(screen.getByText(expectedLabel)).toBeVisible();
    expect(getAnnouncements().at(-1)).toContain(expectedLabel);
  });

  it('never shows or announces detection for a project that is already detected', async () => {
    await renderEditor();

    expect(getAnnouncements()).not.toContain('Finding your face…');
  });

  it('still allows Preview with a warning', async () => {
    await renderEditor();

    await pinchPhoto(1.4);

    expect(getButton('Preview')).toBeEnabled();
  });

  it('plays a haptic when the last warning clears', async () => {
    const { haptics } = await renderEditor();
    await performDrag('crop-pan', { x: 40 });

    await performDrag('crop-pan', { x: -40 });

    expect(haptics.playedFeedback).toEqual(['selection']);
  });
});

describe('gestures', () => {
  it('renders nothing for gestures that change no chip, autosave included', async () => {
    const onCommit = jest.fn();
    const services = await renderEditor({ onCommit });
    onCommit.mockClear();

    await performDrag('crop-pan', { x: 4 });
    await pinchPhoto(1.01);
    await twistPhoto(1);
    await performDrag('rotation-dial', { x: 5 });
    await waitForAutosave();

    expect(getStoredVisa(services).revision).toBeGreaterThan(0);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('renders once when a chip changes', async () => {
    const onCommit = jest.fn();
    await renderEditor({ onCommit });
    onCommit.mockClear();

    await performDrag('crop-pan', { x: 40 });

    expect(screen.getByText('Off-center')).toBeVisible();
    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('limits a twist to 15 degrees', async () => {
    const services = await renderEditor();

    await twistPhoto(40);
    await waitForAutosave();

    expect(getStoredVisa(services).adjust.rotationDeg).toBe(15);
  });

  it('rotates one degree for every ten points on the dial', async () => {
    const services = await renderEditor();

    await performDrag('rotation-dial', { x: -50 });
    await waitForAutosave();

    expect(getStoredVisa(services).adjust.rotationDeg).toBeCloseTo(5);
  });

  it('returns to the proposed crop on Reset', async () => {
    const services = await renderEditor();
    const proposedAdjust = getStoredVisa(services).adjust;
    await pinchPhoto(1.4);
    await waitForAutosave();

    await pressButton('Reset');
    await waitForAutosave();

    expect(screen.getByText('Head size OK')).toBeVisible();
    expect(getStoredVisa(services).adjust).toEqual(proposedAdjust);
  });
});

describe('alternatives to gestures', () => {
  it.each([
    ['Zoom in', 1],
    ['Zoom out', -1],
  ])('changes the scale with %s', async (label, expectedSign) => {
    const services = await renderEditor();
    const { scale } = getStoredVisa(services).adjust;

    await pressButton(label);
    await waitForAutosave();

    expect(Math.sign(getStoredVisa(services).adjust.scale - scale)).toBe(
      expectedSign,
    );
  });

  // The offset is the window's, so it changes against the photo's direction.
  it.each([
    ['moveLeft', 'offsetX', 1],
    ['moveRight', 'offsetX', -1],
    ['moveUp', 'offsetY', 1],
    ['moveDown', 'offsetY', -1],
  ] as const)(
    'moves the photo with the %s action',
    async (actionName, axis, expectedSign) => {
      const services = await renderEditor();
      const initialOffset = getStoredVisa(services).adjust[axis];

      await performAccessibilityAction('Photo position', actionName);
      await waitForAutosave();

      expect(
        Math.sign(getStoredVisa(services).adjust[axis] - initialOffset),
      ).toBe(expectedSign);
    },
  );

  it.each([
    ['increment', 1],
    ['decrement', -1],
  ])(
    'turns the dial with the %s action',
    async (actionName, expectedDegrees) => {
      const services = await renderEditor();

      await performAccessibilityAction('Rotation', actionName);
      await waitForAutosave();

      expect(
        screen.getByRole('adjustable', { name: 'Rotation' }),
      ).toHaveAccessibilityValue({ now: expectedDegrees });
      expect(getStoredVisa(services).adjust.rotationDeg).toBeCloseTo(
        expectedDegrees,
      );
    },
  );
});
