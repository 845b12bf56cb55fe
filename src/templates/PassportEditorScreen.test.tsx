import {
  importSample,
  renderEditor,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { performDrag } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import { getStoredPassport } from '@dev/testing/seedProjects';
import {
  flushPendingUpdates,
  getButton,
  performAccessibilityAction,
  pressButton,
  queryButton,
  VIEWPORT_SIZE,
} from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { VIEWPORT_PADDING } from '@/components/passport/viewportGeometry';
import { detectPassportPage } from '@/imaging/passport/detectPassportPage';

jest.mock('@/imaging/passport/detectPassportPage', () => {
  const actual = jest.requireActual('@/imaging/passport/detectPassportPage');
  return { detectPassportPage: jest.fn(actual.detectPassportPage) };
});

const SLIDER_WIDTH = 240;

const getSlider = () => screen.getByRole('adjustable', { name: 'Brightness' });

const dragSliderTo = async (x: number): Promise<void> => {
  fireEvent(getSlider(), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH, height: 48 } },
  });
  await flushPendingUpdates();
  await performDrag('brightness', { x });
};

/** Returns the x of the rightmost handle's center, in viewport points, after any transition. */
const getMaxHandleX = async (): Promise<number> => {
  await waitForAutosave();
  const handles = screen.getAllByRole('button', { name: /corner$/ });
  return Math.max(
    ...handles.map(
      (handle) => getAnimatedStyle(handle).transform[0].translateX,
    ),
  );
};

const MAX_VISIBLE_X = VIEWPORT_SIZE.width - VIEWPORT_PADDING;

const importWithDetection = async (detectPage: typeof detectPassportPage) => {
  await renderApp();
  jest.mocked(detectPassportPage).mockImplementationOnce(detectPage);
  await importSample('passport', 'passport');
};

describe('detection', () => {
  it('disables editing while it is pending', async () => {
    await importWithDetection(() => new Promise(() => {}));

    expect(screen.getByText('Finding the page…')).toBeVisible();
    expect(queryButton(/corner$/)).toBeNull();
    expect(getButton('Rotate right')).toBeDisabled();
    expect(getSlider()).toBeDisabled();
  });

  it('shows an error with a retry when detectPassportPage rejects', async () => {
    await importWithDetection(() => Promise.reject(new Error('Out of memory')));

    expect(screen.getByText('Page detection failed')).toBeVisible();
    expect(getButton('Try again')).toBeEnabled();
  });

  it('shows the manual corner advice when detectPassportPage returns null', async () => {
    await importWithDetection(async () => null);

    expect(screen.getByText(/^Drag each corner/)).toBeVisible();
    expect(getButton('Preview')).toBeEnabled();
  });

  it('omits the manual corner advice for a detected page', async () => {
    await renderEditor({ kind: 'passport' });

    expect(screen.getByText('Page found')).toBeVisible();
    expect(screen.queryByText(/Drag each corner/)).toBeNull();
  });
});

describe('viewport', () => {
  it('opens zoomed to the page', async () => {
    await renderEditor({ kind: 'passport' });

    expect(await getMaxHandleX()).toBeCloseTo(MAX_VISIBLE_X);
  });

  it('zooms out on "Show whole photo"', async () => {
    await renderEditor({ kind: 'passport' });

    await pressButton('Show whole photo');

    expect(await getMaxHandleX()).toBeLessThan(MAX_VISIBLE_X - 10);
  });

  it('zooms out to include a corner dragged outside it', async () => {
    await renderEditor({ kind: 'passport' });

    await performDrag('corner-2', { x: 60 });

    expect(await getMaxHandleX()).toBeCloseTo(MAX_VISIBLE_X);
  });
});

describe('corners', () => {
  it('renders nothing for a drag that changes no chip, autosave included', async () => {
    const onCommit = jest.fn();
    const services = await renderEditor({ kind: 'passport', onCommit });
    const { revision } = getStoredPassport(services);
    onCommit.mockClear();

    await performDrag('corner-0', { x: -3, y: -3 });
    await waitForAutosave();

    expect(getStoredPassport(services).revision).toBe(revision + 1);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('shows mrzCropped when a corner cuts the MRZ', async () => {
    await renderEditor({ kind: 'passport' });

    await performDrag('corner-2', { y: -60 });

    expect(screen.getByText('Bottom lines cut off')).toBeVisible();
  });

  it('disables Preview for a side under 100 px', async () => {
    await renderEditor({ kind: 'passport', sampleId: 'landscape' });

    await performDrag('corner-0', { x: 270 });

    expect(screen.getByText('Area too small')).toBeVisible();
    expect(getButton('Preview')).toBeDisabled();
  });

  it.each([
    ['Top left corner', 0],
    ['Bottom right corner', 2],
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

  it('labels the corners by their screen position after a quarter turn', async () => {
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
  it('stores a quarter turn', async () => {
    const services = await renderEditor({ kind: 'passport' });

    await pressButton('Rotate right');
    await waitForAutosave();

    expect(getStoredPassport(services).adjust.quarterTurns).toBe(1);
  });

  it('shows pageNotUpright after a quarter turn', async () => {
    await renderEditor({ kind: 'passport' });

    await pressButton('Rotate right');

    expect(screen.getByText('Page isn’t upright')).toBeVisible();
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
