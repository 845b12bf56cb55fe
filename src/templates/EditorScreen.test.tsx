import {
  chooseSample,
  importSample,
  PROJECT_ROW_NAME,
  renderEditor,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { performPinch } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import {
  getStoredProjects,
  getStoredVisa,
  seedProject,
} from '@dev/testing/seedProjects';
import { changeAppState } from '@dev/testing/systemEvents';
import {
  advanceTime,
  FLUSH_DURATION_MS,
  getButton,
  pressButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

const EXPORTED_FIELDS = {
  status: 'saved',
  firstExportedAt: '2026-03-05T12:00:00.000Z',
} as const;

/** Opens a project whose source file holds `bytes`, or is absent when they are null. */
const renderEditorWithSource = async (bytes: Uint8Array | null) => {
  const services = createTestServices();
  const { id, sourcePath } = await seedProject(services);
  if (bytes) services.fileSystem.files.set(sourcePath, bytes);
  else services.fileSystem.files.delete(sourcePath);
  return renderApp(services, { initialUrl: `/editor/${id}` });
};

describe('autosave', () => {
  it('stores a change after 500 ms', async () => {
    const services = await renderEditor();
    const { revision } = getStoredVisa(services);
    await performPinch(1.4);

    await advanceTime(450 - FLUSH_DURATION_MS);
    expect(getStoredVisa(services).revision).toBe(revision);

    await advanceTime(100);
    expect(getStoredVisa(services).revision).toBe(revision + 1);
  });

  it('stores a second change', async () => {
    const services = await renderEditor();
    const { scale } = getStoredVisa(services).adjust;
    await performPinch(1.5);
    await waitForAutosave();

    await performPinch(2);
    await waitForAutosave();

    expect(getStoredVisa(services).adjust.scale).toBeCloseTo(3 * scale);
  });

  it.each([
    ['Back', () => pressButton('Back')],
    ['backgrounding', () => changeAppState('background')],
  ])('stores a change immediately on %s', async (_name, interruptEditing) => {
    const services = await renderEditor();
    const { scale } = getStoredVisa(services).adjust;
    await performPinch(1.4);

    await interruptEditing();

    expect(getStoredVisa(services).adjust.scale).toBeCloseTo(1.4 * scale);
  });

  it('reports a full disk and keeps the unsaved adjustment', async () => {
    const { storage } = await renderEditor();
    storage.isDiskFull = true;

    await performPinch(1.4);
    await waitForAutosave();

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByText('Head too large')).toBeVisible();
  });

  it('does not open Preview when storing the change fails', async () => {
    const { storage } = await renderEditor();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('I/O error'));
    await performPinch(1.4);

    await pressButton('Preview');

    expect(
      screen.getByText(/Couldn’t keep your latest change/),
    ).toBeOnTheScreen();
    expect(getButton('Reset')).toBeVisible();
  });

  it('clears the failure once a later autosave succeeds', async () => {
    const { storage } = await renderEditor();
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await performPinch(1.4);
    await waitForAutosave();

    await performPinch(1.1);
    await waitForAutosave();

    expect(screen.queryByText(/Couldn’t keep your latest change/)).toBeNull();
  });
});

describe('reopening', () => {
  it('restores the stored adjustment after a restart without calling detectFaces', async () => {
    const services = await renderApp();
    await importSample('visa', 'portrait');
    await performPinch(1.4);
    await waitForAutosave();

    await renderApp(services);
    await pressButton(PROJECT_ROW_NAME);

    expect(screen.getByText('Head too large')).toBeVisible();
    expect(services.faceDetection.requestedPaths).toHaveLength(1);
  });

  it('does not modify a saved project without an edit', async () => {
    const services = await renderEditor({ fields: EXPORTED_FIELDS });
    const project = getStoredVisa(services);

    await pressButton('Back');

    expect(getStoredVisa(services)).toEqual(project);
  });

  it('sets the status of an edited project to draft', async () => {
    const services = await renderEditor({ fields: EXPORTED_FIELDS });
    await performPinch(1.4);

    await pressButton('Back');

    expect(getStoredVisa(services).status).toBe('draft');
  });
});

describe('source image', () => {
  it('is decoded once from the import to the save', async () => {
    const services = await renderApp();
    const readFile = jest.spyOn(services.fileSystem, 'readFile');

    await importSample('visa', 'portrait');
    await performPinch(1.05);
    await pressButton('Preview');
    await pressButton('Save JPG');

    // Decoding needs the file's bytes, so reads count decodes.
    const { sourcePath } = getStoredVisa(services);
    expect(
      readFile.mock.calls.filter(([path]) => path === sourcePath),
    ).toHaveLength(1);
  });

  it('shows a loading state while it is read', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.fileSystem, 'readFile')
      .mockReturnValue(new Promise(() => {}));

    await renderEditor({ services });

    expect(screen.getByText('Opening your photo…')).toBeVisible();
  });

  it('reports a damaged file', async () => {
    await renderEditorWithSource(new Uint8Array([1, 2, 3]));

    expect(screen.getByText('Can’t open this project')).toBeVisible();
    expect(getButton('Delete project')).toBeEnabled();
  });

  it('reports a missing file', async () => {
    await renderEditorWithSource(null);

    expect(screen.getByText(/no longer on this phone/)).toBeVisible();
  });

  it('deletes the project of a missing file', async () => {
    const services = await renderEditorWithSource(null);

    await pressButton('Delete project');
    await pressButton('Delete');

    expect(screen).toHavePathname('/');
    expect(getStoredProjects(services)).toEqual([]);
  });

  it('does not report the project as missing while its files are deleted', async () => {
    const { fileSystem } = await renderEditorWithSource(null);
    jest.spyOn(fileSystem, 'deleteFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Delete project');
    await pressButton('Delete');

    expect(screen.queryByText('Nothing here')).toBeNull();
  });
});

describe('Retake', () => {
  it('replaces the photo of a draft in the same editor', async () => {
    const services = await renderEditor();
    const { id } = getStoredVisa(services);

    await pressButton('Retake');
    await chooseSample('landscape');

    expect(screen.getByText('Face not found – align manually')).toBeVisible();
    expect(getStoredVisa(services)).toMatchObject({ id, sourceWidth: 1600 });
  });

  it('keeps one editor in the stack after the retake of an exported project', async () => {
    await renderEditor({ fields: EXPORTED_FIELDS });
    await pressButton('Retake');
    await chooseSample('landscape');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('keeps the photo when the picker is closed', async () => {
    await renderEditor();
    await pressButton('Retake');

    await pressButton('Close');

    expect(screen.getByText('Head size OK')).toBeVisible();
  });
});
