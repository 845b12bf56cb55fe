import {
  decodeSavedPhoto,
  importSample,
  renderEditor,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { performDrag } from '@dev/testing/gestures';
import { graphics } from '@dev/testing/graphics';
import { renderApp } from '@dev/testing/renderApp';
import { getStoredPassport } from '@dev/testing/seedProjects';
import { getAnnouncements } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  performAccessibilityAction,
  pressButton,
} from '@dev/testing/userActions';
import type { SkImage } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';

import { passportDetector } from '@/actions/detectSubject';
import { readPixels } from '@/imaging/raster';

const SLIDER_WIDTH = 240;

const getSlider = () => screen.getByRole('adjustable', { name: 'Brightness' });

const dragSliderTo = async (x: number): Promise<void> => {
  fireEvent(getSlider(), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH, height: 48 } },
  });
  await flushPendingUpdates();
  await performDrag('brightness', { x });
};

const getMeanLevel = (image: SkImage): number => {
  const { data } = readPixels(graphics, image);
  return data.reduce((sum, level) => sum + level, 0) / data.length;
};

const saveOutput = async (): Promise<void> => {
  await pressButton('Preview');
  await pressButton('Save JPG');
};

/** Opens a new project whose page detection starts only when `finishDetection` is called. */
const renderDetectingEditor = async () => {
  const services = await renderApp();
  const { detectSubject } = passportDetector;
  let startDetection: () => void;
  const start = new Promise<void>((resolve) => {
    startDetection = resolve;
  });
  jest
    .spyOn(passportDetector, 'detectSubject')
    .mockImplementationOnce(async (context, source) => {
      await start;
      return detectSubject(context, source);
    });
  await importSample('passport', 'passport');
  const finishDetection = (): Promise<void> => {
    startDetection();
    return flushPendingUpdates();
  };
  return { services, finishDetection };
};

describe('detection', () => {
  it('shows the handles first and then the detected page', async () => {
    const { services, finishDetection } = await renderDetectingEditor();
    expect(screen.getByText('Finding the page…')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /corner$/ })).toHaveLength(4);

    await finishDetection();

    const { adjust, detection } = getStoredPassport(services);
    expect(screen.getByText('Page found')).toBeVisible();
    expect(screen.getByText('Bottom lines inside')).toBeVisible();
    expect(adjust.corners).toEqual(detection!.page!.corners);
  });

  it('does not overwrite a corner that the user has moved', async () => {
    const { services, finishDetection } = await renderDetectingEditor();
    await performDrag('corner-0', { x: 20, y: 20 });
    await waitForAutosave();
    const { corners } = getStoredPassport(services).adjust;

    await finishDetection();

    expect(getStoredPassport(services).detection?.page).toBeTruthy();
    expect(getStoredPassport(services).adjust.corners).toEqual(corners);
  });

  it('asks for manual corners when it finds no page', async () => {
    await renderApp();

    await importSample('passport', 'landscape');

    expect(screen.getByText('Page not found – drag the corners')).toBeVisible();
    expect(screen.queryByText('Bottom lines inside')).toBeNull();
    expect(getButton('Preview')).toBeEnabled();
  });

  it('never announces detection for a project that is already detected', async () => {
    await renderEditor({ kind: 'passport' });

    expect(getAnnouncements()).not.toContain('Finding the page…');
  });
});

describe('corners', () => {
  it('renders nothing for a drag that changes no chip, autosave included', async () => {
    const onCommit = jest.fn();
    const services = await renderEditor({ kind: 'passport', onCommit });
    onCommit.mockClear();

    await performDrag('corner-0', { x: -3, y: -3 });
    await waitForAutosave();

    expect(getStoredPassport(services).revision).toBe(1);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('shows and announces that the bottom lines are cut off', async () => {
    await renderEditor({ kind: 'passport' });

    await performDrag('corner-2', { y: -60 });

    expect(screen.getByText('Bottom lines cut off')).toBeVisible();
    expect(getAnnouncements().at(-1)).toContain('Bottom lines cut off');
  });

  it('disables Preview for a side under 100 px', async () => {
    await renderEditor({ kind: 'passport', sampleId: 'landscape' });

    await performDrag('corner-0', { x: 280 });

    expect(screen.getByText('Area too small')).toBeVisible();
    expect(getButton('Preview')).toBeDisabled();
  });

  it.each([
    ['Top left corner', 0],
    ['Top right corner', 1],
    ['Bottom right corner', 2],
    ['Bottom left corner', 3],
  ])(
    'moves only the %s with its accessibility action',
    async (label, cornerIndex) => {
      const services = await renderEditor({ kind: 'passport' });
      const initialCorners = getStoredPassport(services).adjust.corners;

      await performAccessibilityAction(label, 'moveRight');
      await waitForAutosave();

      const shifts = getStoredPassport(services).adjust.corners.map(
        ({ x }, index) => Math.sign(x - initialCorners[index]!.x),
      );
      expect(shifts).toEqual([0, 0, 0, 0].with(cornerIndex, 1));
    },
  );

  it('names and moves the corners as they appear after a quarter turn', async () => {
    const services = await renderEditor({ kind: 'passport' });
    const bottomLeft = getStoredPassport(services).adjust.corners[3];
    await pressButton('Rotate right');

    await performAccessibilityAction('Top left corner', 'moveRight');
    await waitForAutosave();

    expect(getStoredPassport(services).adjust.corners[3].y).toBeLessThan(
      bottomLeft.y,
    );
  });
});

describe('rotation and brightness', () => {
  it('applies a quarter turn to the output', async () => {
    const services = await renderEditor({ kind: 'passport' });

    await pressButton('Rotate right');
    await saveOutput();

    const image = decodeSavedPhoto(services);
    expect(image.height()).toBe(1600);
    expect(image.width()).toBeLessThan(1600);
  });

  it('applies the brightness to the output', async () => {
    const services = await renderEditor({ kind: 'passport' });
    await saveOutput();
    const initialLevel = getMeanLevel(decodeSavedPhoto(services));
    await pressButton('Back');

    await dragSliderTo(0);
    await saveOutput();

    expect(getMeanLevel(decodeSavedPhoto(services))).toBeLessThan(
      initialLevel - 10,
    );
  });

  it('limits the brightness to +30', async () => {
    await renderEditor({ kind: 'passport' });

    await dragSliderTo(2 * SLIDER_WIDTH);

    expect(getSlider()).toHaveAccessibilityValue({ now: 30, text: '+30' });
  });

  it('changes the brightness with its accessibility action', async () => {
    const services = await renderEditor({ kind: 'passport' });

    await performAccessibilityAction('Brightness', 'decrement');
    await waitForAutosave();

    expect(getStoredPassport(services).adjust.brightness).toBe(-5);
  });

  it('resets corners, rotation and brightness', async () => {
    const services = await renderEditor({ kind: 'passport' });
    const proposedAdjust = getStoredPassport(services).adjust;
    await performDrag('corner-0', { x: 20 });
    await pressButton('Rotate right');
    await dragSliderTo(0);
    await waitForAutosave();

    await pressButton('Reset');
    await waitForAutosave();

    expect(getSlider()).toHaveAccessibilityValue({ now: 0 });
    expect(getStoredPassport(services).adjust).toEqual(proposedAdjust);
  });
});
