import {
  importSample,
  PROJECT_ROW_NAME,
  waitForAutosave,
} from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { performDrag, performPinch } from '@dev/testing/gestures';
import { renderApp } from '@dev/testing/renderApp';
import { SAMPLE_FACES } from '@dev/testing/sampleFaces';
import { getStoredVisa, seedProject } from '@dev/testing/seedProjects';
import {
  flushPendingUpdates,
  getButton,
  performAccessibilityAction,
  pressButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

import { proposeAdjust } from '@/actions/detectSubject';

/** Opens a new project whose face detection runs until `finishDetection` is called. */
const renderPendingEditor = async () => {
  const services = await renderApp();
  let resolveFaces: (faces: typeof SAMPLE_FACES.portrait) => void;
  jest.spyOn(services.faceDetection, 'detectFaces').mockReturnValue(
    new Promise((resolve) => {
      resolveFaces = resolve;
    }),
  );
  await importSample('visa', 'portrait');
  const finishDetection = async () => {
    resolveFaces(SAMPLE_FACES.portrait);
    await flushPendingUpdates();
    await waitForAutosave();
  };
  return { services, finishDetection };
};

/** Opens a new project whose first face detection has failed. The next one succeeds. */
const renderFailedEditor = async () => {
  const services = await renderApp();
  jest
    .spyOn(services.faceDetection, 'detectFaces')
    .mockRejectedValueOnce(new Error('Model not loaded'));
  await importSample('visa', 'portrait');
  return services;
};

const expectStoredProposal = (
  services: Parameters<typeof getStoredVisa>[0],
) => {
  const project = getStoredVisa(services);
  expect(project.detection.status).toBe('done');
  // JSON serializes -0 as 0.
  expect(project.adjust).toEqual(
    JSON.parse(JSON.stringify(proposeAdjust(project))),
  );
};

describe('pending detection', () => {
  it('disables the controls and Preview', async () => {
    await renderPendingEditor();

    expect(screen.getByText('Finding your face…')).toBeVisible();
    for (const name of ['Preview', 'Reset', 'Zoom in', 'Rotate right'])
      expect(getButton(name)).toBeDisabled();
  });

  it('ignores edits and stores the proposal', async () => {
    const { services, finishDetection } = await renderPendingEditor();
    await performPinch(1.1);
    await performDrag('crop-pan', { x: 2 });
    await performDrag('rotation-dial', { x: 10 });
    await performAccessibilityAction('Rotation', 'increment');
    await waitForAutosave();

    await finishDetection();

    expectStoredProposal(services);
  });

  it('stores the proposal after the editor was closed', async () => {
    const { services, finishDetection } = await renderPendingEditor();
    await pressButton('Back');

    await finishDetection();

    expectStoredProposal(services);
  });

  it('keeps the adjustment and status of a migrated project', async () => {
    const services = createTestServices();
    const seededProject = await seedProject(services, { isJudged: true });
    const project = {
      ...seededProject,
      status: 'saved',
      adjust: { ...seededProject.adjust, scale: 2 },
      detection: { status: 'pending' },
    };
    services.storage.entries.set(
      `projects/${project.id}`,
      JSON.stringify({ version: 2, value: project }),
    );
    services.faceDetection.faces = SAMPLE_FACES.portrait;
    await renderApp(services, { initialUrl: `/editor/${project.id}` });
    await waitForAutosave();

    await pressButton('Back');

    expect(getStoredVisa(services)).toMatchObject({
      status: 'saved',
      adjust: project.adjust,
      detection: { status: 'done' },
    });
  });
});

describe('failed detection', () => {
  it('shows the detection error instead of faceNotFound', async () => {
    await renderFailedEditor();

    expect(screen.getByText('Face detection failed')).toBeVisible();
    expect(screen.queryByText(/Face not found/)).toBeNull();
  });

  it.each(['Try again', 'Reset'])('is retried by "%s"', async (name) => {
    await renderFailedEditor();

    await pressButton(name);

    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('is retried on reopening', async () => {
    await renderFailedEditor();
    await pressButton('Back');

    await pressButton(PROJECT_ROW_NAME);

    expect(screen.getByText('Head size OK')).toBeVisible();
  });

  it('keeps a manual alignment after a retry', async () => {
    const services = await renderFailedEditor();
    await performPinch(2);

    await pressButton('Try again');
    await waitForAutosave();

    expect(getStoredVisa(services).adjust.scale).toBeCloseTo(2);
  });

  it('replaces a manual alignment with the proposal on Reset', async () => {
    const services = await renderFailedEditor();
    await performPinch(2);

    await pressButton('Reset');
    await waitForAutosave();

    expectStoredProposal(services);
  });

  it('keeps the saved status after a retry by Preview', async () => {
    const services = await renderFailedEditor();
    await pressButton('Preview');
    await pressButton('Save JPG');

    await pressButton('Back');
    await pressButton('Back');

    expect(getStoredVisa(services)).toMatchObject({
      status: 'saved',
      detection: { status: 'done' },
    });
  });
});
