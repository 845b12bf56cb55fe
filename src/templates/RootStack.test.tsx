import {
  openSourcePicker,
  PROJECT_ROW_NAME,
  renderEditor,
  renderPreview,
} from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { seedProject } from '@dev/testing/seedProjects';
import { pressAndroidBack } from '@dev/testing/systemEvents';
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

it.each(['/no/such/route', '/editor/unknown-id', '/preview/unknown-id'])(
  'shows NotFoundScreen with a link to Home at %s',
  async (initialUrl) => {
    await renderApp(createTestServices(), { initialUrl });
    expect(screen.getByText('Nothing here')).toBeVisible();

    await pressButton('Go to Home');

    expect(screen.getByText('Start by creating your visa photo')).toBeVisible();
  },
);

it('recovers from a render error on Try again', async () => {
  const services = createTestServices();
  await seedProject(services);
  const getUri = jest
    .spyOn(services.fileSystem, 'getUri')
    .mockImplementation(() => {
      throw new Error('Render error');
    });
  // React logs the error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await renderApp(services);
  jest.mocked(console.error).mockClear();
  expect(screen.getByText('Something went wrong')).toBeVisible();

  getUri.mockRestore();
  await pressButton('Try again');

  expect(getButton(PROJECT_ROW_NAME)).toBeVisible();
});

it('disables the iOS back swipe in the editor', async () => {
  await renderEditor();

  const editorScreen = screen.root
    .findAll(({ props }) => props.screenId?.startsWith('editor/'))
    .at(-1);
  expect(editorScreen?.props.gestureEnabled).toBe(false);
});

if (Platform.OS === 'android') {
  describe('Android back', () => {
    it('closes the source picker', async () => {
      await renderApp();
      await openSourcePicker('visa');

      await pressAndroidBack();

      expect(screen).toHavePathname('/');
    });

    it('closes the share sheet and stays on Preview', async () => {
      await renderPreview();
      await pressButton('Share');

      await pressAndroidBack();

      expect(queryButton(/^Share JPG/)).toBeNull();
      expect(getButton('Save JPG')).toBeVisible();
    });

    it('closes a dialog and stays on its screen', async () => {
      const services = createTestServices();
      await seedProject(services);
      await renderApp(services, { initialUrl: '/settings' });
      await pressButton('Delete all projects');

      await pressAndroidBack();
      await advanceTime(500);

      expect(screen.queryByText('Delete all projects?')).toBeNull();
      expect(screen).toHavePathname('/settings');
    });

    it('navigates from Preview to the editor', async () => {
      await renderPreview();

      await pressAndroidBack();

      expect(screen.getByText('Head size OK')).toBeVisible();
    });
  });
}
