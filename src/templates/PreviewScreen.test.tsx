import {
  chooseSample,
  finishOutputLoad,
  renderEditor,
  renderPreview,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { pinchPhoto } from '@dev/testing/gestures';
import { getStoredVisa } from '@dev/testing/seedProjects';
import { getAnnouncements } from '@dev/testing/systemEvents';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

describe('output', () => {
  it('shows the rendered visa file with its measurements and the print mock', async () => {
    const services = await renderPreview();

    const { outputPath, outputBytes } = getStoredVisa(services);
    expect(screen.getByTestId('output-image')).toHaveProp('source', [
      expect.objectContaining({ uri: services.fileSystem.getUri(outputPath!) }),
    ]);
    expect(screen.getByText('400 × 600 px')).toBeVisible();
    expect(
      screen.getByText(`${Math.ceil(outputBytes! / 1000)} KB`),
    ).toBeVisible();
    expect(screen.getByText('4 × 6 cm')).toBeVisible();
  });

  it('shows the new file when a gesture ends after Preview has opened', async () => {
    const services = await renderPreview();

    await pinchPhoto(1.5);
    await waitForAutosave();
    await flushPendingUpdates();

    const { outputPath } = getStoredVisa(services);
    expect(screen.getByTestId('output-image')).toHaveProp('source', [
      expect.objectContaining({ uri: services.fileSystem.getUri(outputPath!) }),
    ]);
  });

  it('shows a passport page at 1,600 px without a print mock', async () => {
    await renderPreview({ kind: 'passport' });

    expect(screen.getByText(/^1600 × \d+ px$/)).toBeVisible();
    expect(screen.queryByText('4 × 6 cm')).toBeNull();
  });

  it.each(['visa', 'passport'] as const)(
    'lists the reminders for a %s project',
    async (kind) => {
      await renderPreview({ kind });

      expect(screen.getByText('Plain light background')).toBeVisible();
      expect(screen.getByText('No glasses glare')).toBeVisible();
      expect(screen.getByText('Check official guidance')).toBeVisible();
    },
  );

  it('opens the official portal', async () => {
    const { linking } = await renderPreview();

    await pressButton(/^Check official guidance/);

    expect(linking.openedUrls).toEqual(['https://evisa.imigrasi.go.id']);
  });

  it('shows a new file after Back to edit and a change', async () => {
    await renderPreview();
    const firstSource = screen.getByTestId('output-image').props.source;

    await pressButton('Back to edit');
    await pinchPhoto(1.1);
    await pressButton('Preview');

    expect(screen.getByTestId('output-image')).not.toHaveProp(
      'source',
      firstSource,
    );
  });
});

describe('rendering', () => {
  it('shows a loading state until the file is written', async () => {
    const { fileSystem } = await renderEditor();
    jest.spyOn(fileSystem, 'writeFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Preview');

    expect(screen.getByText('Making your JPG…')).toBeVisible();
  });

  it('renders on Try again after a failure', async () => {
    const { fileSystem } = await renderEditor();
    jest
      .spyOn(fileSystem, 'writeFile')
      .mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Preview');
    expect(screen.getByText('Couldn’t make the JPG')).toBeVisible();

    await pressButton('Try again');

    expect(getButton('Save JPG')).toBeEnabled();
  });

  it('names a full disk as the cause', async () => {
    const { fileSystem } = await renderEditor();
    fileSystem.isDiskFull = true;

    await pressButton('Preview');

    expect(screen.getByText(/out of space/)).toBeVisible();
    expect(getButton('Back to edit')).toBeEnabled();
  });
});

describe('checks', () => {
  it('measures the file only after the image is shown', async () => {
    await renderPreview();
    expect(screen.getByText('Checking your photo…')).toBeVisible();
    expect(screen.queryByText('Resolution')).toBeNull();

    await finishOutputLoad();

    expect(screen.queryByText('Checking your photo…')).toBeNull();
    expect(screen.getByLabelText('Resolution, Passed')).toBeVisible();
  });

  it('passes the outline checks of a detected passport page', async () => {
    await renderPreview({ kind: 'passport' });

    expect(screen.getByLabelText('Whole page, Passed')).toBeVisible();
    expect(screen.getByLabelText('Both bottom lines, Passed')).toBeVisible();
  });

  it('shows and announces a warning with its advice', async () => {
    await renderEditor();
    await pinchPhoto(3);
    await pressButton('Preview');

    await finishOutputLoad();

    expect(
      screen.getByLabelText(/^Low resolution, Retake from closer/),
    ).toBeVisible();
    expect(getAnnouncements().at(-1)).toContain('Low resolution');
  });

  it('does not pass the framing of a photo without a face', async () => {
    await renderPreview({ sampleId: 'landscape' });

    expect(screen.getByLabelText(/^Head framing, Not checked/)).toBeVisible();
  });

  it('does not pass the measured checks when the file cannot be read', async () => {
    const { fileSystem } = await renderPreview();
    jest
      .spyOn(fileSystem, 'readFile')
      .mockRejectedValueOnce(new Error('I/O error'));

    await finishOutputLoad();

    expect(
      screen.getByLabelText(/^Sharpness and lighting, Not checked/),
    ).toBeVisible();
    expect(screen.getAllByLabelText(/Passed$/)).toEqual([
      screen.getByLabelText('Head framing, Passed'),
    ]);
  });

  it('suggests a smaller head above 60% of the frame', async () => {
    await renderEditor();
    await pinchPhoto(1.1);

    await pressButton('Preview');

    expect(screen.getByText(/slightly smaller head/)).toBeVisible();
  });

  it('returns to the editor with the new photo after Retake', async () => {
    const services = await renderPreview();
    const { id } = getStoredVisa(services);

    await pressButton('Retake');
    await chooseSample('landscape');

    expect(screen).toHavePathname(`/editor/${id}`);
    expect(screen.getByText('Face not found – align manually')).toBeVisible();
  });
});
