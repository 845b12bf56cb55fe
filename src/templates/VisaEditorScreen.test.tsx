import {
  importSample,
  renderEditor,
  waitForAutosave,
} from '@dev/testing/appFlows';
import {
  performDrag,
  performPinch,
  performRotation,
} from '@dev/testing/gestures';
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

describe('subjects', () => {
  it('frames one of multiple faces and shows a notice', async () => {
    await renderApp();

    await importSample('visa', 'group');

    expect(screen.getByText('Multiple faces detected')).toBeVisible();
    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('judges the face that is dragged into the window', async () => {
    await renderEditor({ sampleId: 'group' });

    await performDrag('crop-pan', { x: 400 });

    expect(screen.getByText('Head too small')).toBeVisible();
  });

  it('advises a retake when no crop fits the head', async () => {
    const { faceDetection } = await renderApp();
    faceDetection.faces = [
      {
        box: { left: 300, top: 100, width: 1000, height: 1050 },
        eyes: null,
        chin: null,
        yawDeg: null,
        pitchDeg: null,
      },
    ];

    await importSample('visa', 'landscape');

    expect(screen.getByText(/Retake it from farther away/)).toBeVisible();
  });

  it('detects again on the rotated source', async () => {
    const services = await renderEditor({ sampleId: 'landscape' });
    services.faceDetection.faces = SAMPLE_FACES.portrait;

    await pressButton('Rotate right');
    await flushPendingUpdates();

    expect(getStoredVisa(services).sourceWidth).toBe(1200);
    expect(screen.getByText('Centered')).toBeVisible();
  });
});

describe('chips', () => {
  it.each([
    ['Head too large', () => performPinch(1.4)],
    ['Head too small', () => performPinch(0.8)],
    ['Off-center', () => performDrag('crop-pan', { x: 40 })],
    ['Margin off – move up', () => performDrag('crop-pan', { y: 40 })],
    ['Margin off – move down', () => performDrag('crop-pan', { y: -30 })],
    ['Head is tilted', () => performRotation(14)],
  ])('shows and announces "%s"', async (expectedLabel, performGesture) => {
    await renderEditor();

    await performGesture();

    expect(screen.getByText(expectedLabel)).toBeVisible();
    expect(getAnnouncements().at(-1)).toContain(expectedLabel);
  });

  it('does not announce a detection that is already done', async () => {
    await renderEditor();

    expect(getAnnouncements()).not.toContain('Finding your face…');
  });

  it('shows the guide labels only while a chip’s tone is not success', async () => {
    await renderEditor();
    expect(screen.queryByText('Top of hair')).toBeNull();

    await performPinch(0.8);

    expect(screen.getByText('Top of hair')).toBeVisible();
  });

  it('allows Preview with a warning', async () => {
    await renderEditor();

    await performPinch(1.4);

    expect(getButton('Preview')).toBeEnabled();
  });

  it('plays haptic feedback when the last warning clears', async () => {
    const { haptics } = await renderEditor();
    await performDrag('crop-pan', { x: 40 });

    await performDrag('crop-pan', { x: -40 });

    expect(haptics.playedFeedback).toEqual(['selection']);
  });
});

describe('gestures', () => {
  it('renders nothing for gestures that change no text, autosave included', async () => {
    const onCommit = jest.fn();
    const services = await renderEditor({ onCommit });
    const { revision } = getStoredVisa(services);
    onCommit.mockClear();

    await performDrag('crop-pan', { x: 4 });
    await performPinch(1.01);
    await performRotation(0.2);
    await performDrag('rotation-dial', { x: 2 });
    await waitForAutosave();

    expect(getStoredVisa(services).revision).toBeGreaterThan(revision);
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

    await performRotation(40);
    await waitForAutosave();

    expect(getStoredVisa(services).adjust.rotationDeg).toBe(15);
  });

  it('reports the angle of a twist on the dial', async () => {
    await renderEditor();

    await performRotation(-7);

    expect(
      screen.getByRole('adjustable', { name: 'Rotation' }),
    ).toHaveAccessibilityValue({ now: -7, text: '−7°' });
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
    await performPinch(1.4);
    await waitForAutosave();

    await pressButton('Reset');
    await waitForAutosave();

    expect(screen.getByText('Head size OK')).toBeVisible();
    expect(getStoredVisa(services).adjust).toEqual(proposedAdjust);
  });
});

describe('accessible controls', () => {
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

  // The offset is the window's, so its sign is opposite to the photo's movement.
  it.each([
    ['moveLeft', 'offsetX', 1],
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
    'changes rotationDeg with the %s action',
    async (actionName, expectedDegrees) => {
      const services = await renderEditor();

      await performAccessibilityAction('Rotation', actionName);
      await waitForAutosave();

      expect(getStoredVisa(services).adjust.rotationDeg).toBeCloseTo(
        expectedDegrees,
      );
    },
  );
});
