import {
  chooseSample,
  renderEditor,
  renderPreview,
  renderVerdict,
} from '@dev/testing/appFlows';
import { performPinch } from '@dev/testing/gestures';
import { getStoredPassport, getStoredVisa } from '@dev/testing/seedProjects';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

const getOutputImage = () =>
  screen.getByTestId('output-image', { includeHiddenElements: true });

describe('output', () => {
  it('shows the rendered file', async () => {
    const services = await renderPreview();

    const uri = services.fileSystem.getUri(getStoredVisa(services).outputPath!);
    expect(getOutputImage()).toHaveProp('source', [
      expect.objectContaining({ uri }),
    ]);
  });

  it('rounds the file size up to whole kilobytes', async () => {
    await renderVerdict({}, { fields: { outputBytes: 38_001 } });

    expect(screen.getByText('400 × 600 px 39 KB · JPG')).toBeVisible();
  });

  it('shows the traveler’s name and the kind in the title', async () => {
    await renderVerdict();

    expect(
      screen.getByRole('heading', { name: 'Traveler 1 · Visa photo' }),
    ).toBeVisible();
  });

  it('shows a new file after Back to edit and a change', async () => {
    await renderPreview();
    const firstSource = getOutputImage().props.source;

    await pressButton('Back to edit');
    await performPinch(1.1);
    await pressButton('Preview');

    expect(getOutputImage()).not.toHaveProp('source', firstSource);
  });

  it('limits the full-screen zoom to 6', async () => {
    await renderVerdict();
    await pressButton('View full screen');

    act(() =>
      fireGestureHandler(getByGestureTestId('viewer-pinch'), [
        { state: State.BEGAN, scale: 1 },
        { state: State.ACTIVE, scale: 1 },
        { scale: 10 },
      ]),
    );
    await flushPendingUpdates();

    expect(
      getAnimatedStyle(screen.getByTestId('zoomed-image')).transform,
    ).toContainEqual({ scale: 6 });
  });
});

describe('render failure', () => {
  it('renders again on Try again', async () => {
    const { fileSystem } = await renderEditor();
    jest
      .spyOn(fileSystem, 'writeFile')
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Preview');

    await pressButton('Try again');

    expect(getButton('Save JPG')).toBeEnabled();
  });

  it('shows storageFull when the disk is full', async () => {
    const { fileSystem } = await renderEditor();
    fileSystem.isDiskFull = true;

    await pressButton('Preview');

    expect(screen.getByText(/out of space/)).toBeVisible();
  });

  it('is written to the error log', async () => {
    const { errorLog, fileSystem } = await renderEditor();
    fileSystem.isDiskFull = true;

    await pressButton('Preview');

    expect(errorLog.getEntries()).toContainEqual(
      expect.objectContaining({ operation: 'render', code: 'storageFull' }),
    );
  });
});

describe('reminders', () => {
  it('lists five items and the official guidance for a visa photo', async () => {
    await renderVerdict();

    expect(screen.getByTestId('reminders')).toHaveTextContent(
      /Eyes open.*Neutral face.*No hat or mask.*No glasses glare.*Plain light background.*Check official guidance/,
    );
  });

  it('lists no portrait item for a passport page', async () => {
    await renderVerdict({}, { kind: 'passport' });

    expect(screen.queryByText(/glasses|background/)).toBeNull();
  });

  it('opens the official site from a passport page', async () => {
    const { linking } = await renderVerdict({}, { kind: 'passport' });

    await pressButton('Check official guidance');

    expect(linking.openedUrls).toEqual(['https://evisa.imigrasi.go.id']);
  });
});

describe('Retake', () => {
  it('opens the editor of the same project with the new photo', async () => {
    const services = await renderVerdict();

    await pressButton('Retake');
    await chooseSample('landscape');

    expect(screen).toHavePathname(`/editor/${getStoredVisa(services).id}`);
  });
});

describe('Smaller file', () => {
  const renderPassport = (fields) =>
    renderVerdict({}, { kind: 'passport', fields });

  it('is hidden at 200,000 bytes', async () => {
    await renderPassport({ outputBytes: 200_000 });

    expect(queryButton(/^Smaller file/)).toBeNull();
  });

  it('renders and judges a file of at most 200,000 bytes', async () => {
    const services = await renderPassport({ outputBytes: 200_001 });

    await pressButton(/^Smaller file/);
    await flushPendingUpdates();

    const { outputBytes, revision, verdict } = getStoredPassport(services);
    expect(outputBytes).toBeLessThanOrEqual(200_000);
    expect([revision, verdict?.revision]).toEqual([2, 2]);
  });

  it('reports a file that still exceeds the limit', async () => {
    await renderPassport({ byteLimit: 'small', outputBytes: 200_001 });

    expect(screen.getByText(/can’t get under 200 KB/)).toBeVisible();
  });

  it('returns to the default limit', async () => {
    const services = await renderPassport({ byteLimit: 'small' });

    await pressButton(/^Back to full quality/);

    expect(getStoredPassport(services).byteLimit).toBe('default');
  });
});
