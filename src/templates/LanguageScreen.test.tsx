import {
  createTestServices,
  type TestServices,
} from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { seedSettings } from '@dev/testing/seedProjects';
import { selectOption } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

import germanMessages from '@/i18n/locales/de.json';
import russianMessages from '@/i18n/locales/ru.json';

const renderLanguages = (services?: TestServices) =>
  renderApp(services, { initialUrl: '/language' });

it('lists System default and twelve languages by endonym', async () => {
  await renderLanguages();

  expect(screen.getAllByRole('radio')).toHaveLength(13);
  expect(screen.getByRole('radio', { name: 'System default' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '日本語' })).not.toBeChecked();
});

it('applies the selected language without a restart', async () => {
  await renderLanguages();

  await selectOption('Русский');

  expect(
    screen.getByRole('heading', { name: russianMessages.language.title }),
  ).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Русский' })).toBeChecked();
});

it('restores the language after a restart', async () => {
  const services = await renderLanguages();
  await selectOption('Deutsch');

  await renderApp(services);

  expect(screen.getByText(germanMessages.home.emptyTitle)).toBeVisible();
});

it('applies the system’s language on System default', async () => {
  const services = createTestServices({ languageTags: ['de-AT'] });
  seedSettings(services, { language: 'en' });
  await renderLanguages(services);

  await selectOption('System default');

  expect(
    screen.getByRole('heading', { name: germanMessages.language.title }),
  ).toBeVisible();
});

it('applies a change of the system’s language', async () => {
  const { device } = await renderLanguages();

  act(() => device.setLanguageTags(['de-DE']));

  expect(
    screen.getByRole('heading', { name: germanMessages.language.title }),
  ).toBeVisible();
});
