import { chooseSample } from '@dev/testing/appFlows';
import { renderApp } from '@dev/testing/renderApp';
import { getStoredProjects } from '@dev/testing/seedProjects';
import { seedTravelers } from '@dev/testing/seedTravelers';
import {
  getButton,
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const SAVED_VISA = { fields: { status: 'saved' } };
const SAVED_PASSPORT = { ...SAVED_VISA, kind: 'passport' };

const renderHome = async (projectsByName = { Alex: [SAVED_VISA], Sam: [{}] }) =>
  renderApp(await seedTravelers(projectsByName));

const getSelectedTraveler = () => screen.getByRole('radio', { checked: true });

describe('selection', () => {
  it('defaults to the traveler of the last updated project', async () => {
    await renderHome({
      Alex: [{}],
      Sam: [{ fields: { updatedAt: '2026-12-01T12:00:00.000Z' } }],
      Kim: [{}],
    });

    expect(getSelectedTraveler()).toHaveAccessibleName('Sam, Not finished');
  });

  it('shows the files of the selected traveler on the cards', async () => {
    await renderHome();

    await selectOption('Alex, Not finished');

    expect(getButton('Visa photo, Saved')).toBeVisible();
  });

  it('assigns a project created from a card to the selected traveler', async () => {
    const services = await renderHome();
    await selectOption('Alex, Not finished');

    await pressButton('Passport page, Not created yet');
    await chooseSample('passport');

    expect(getStoredProjects(services).at(-1)).toMatchObject({
      kind: 'passport',
      travelerId: 'Alex',
    });
  });

  it('selects an added traveler', async () => {
    await renderHome();
    await selectOption('Alex, Not finished');

    await pressButton('Add a traveler');
    await chooseSample('portrait');
    await pressButton('Back');

    expect(getSelectedTraveler()).toHaveAccessibleName(/^Traveler 3,/);
  });
});

it.each([
  ['Next: visa photo', [], /^\/source$/],
  ['Finish the visa photo', [{}], /^\/editor\//],
  ['Next: passport page', [SAVED_VISA], /^\/source$/],
  ['Next: the visa form', [SAVED_VISA, SAVED_PASSPORT], /^\/guide\/Alex$/],
  ['Form guide', [{}], /^\/guide\/Alex$/],
])('navigates on "%s"', async (label, projects, expectedPathname) => {
  await renderHome({ Alex: projects });

  await pressButton(label);

  expect(screen.getPathname()).toMatch(expectedPathname);
});

describe('rename', () => {
  const typeName = async (name: string) => {
    await pressButton('Options for Sam');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
  };

  it('keeps the name after a restart', async () => {
    const services = await renderHome();
    await typeName('Samira');

    await pressButton('Save');
    await renderApp(services);

    expect(getSelectedTraveler()).toHaveAccessibleName(/^Samira,/);
  });

  it('keeps the text and shows the error when the disk is full', async () => {
    const { storage } = await renderHome();
    await typeName('Samira');
    storage.isDiskFull = true;

    await pressButton('Save');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samira');
  });

  it('keeps the text on Keep editing', async () => {
    await renderHome();
    await typeName('Samira');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samira');
  });

  it('keeps the stored name on Discard', async () => {
    await renderHome();
    await typeName('Samira');
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(getSelectedTraveler()).toHaveAccessibleName(/^Sam,/);
  });
});

it('deletes only the projects of the deleted traveler', async () => {
  const services = await renderHome();
  await pressButton('Options for Sam');
  await pressButton('Delete traveler');

  await pressButton('Delete');

  expect(getStoredProjects(services)).toMatchObject([{ travelerId: 'Alex' }]);
});

describe('move', () => {
  it('assigns a project to another traveler from its options', async () => {
    await renderHome();
    await pressButton('Options for Sam · Visa photo');
    await pressButton('Move to another traveler');

    await pressButton('Alex');

    expect(getButton(/^Alex, Visa photo, .*, Draft$/)).toBeVisible();
  });

  it('assigns a project to a new traveler from the accessibility action', async () => {
    await renderHome();
    await performAccessibilityAction(/^Sam, Visa photo/, 'move');

    await pressButton('A new traveler');

    expect(getButton(/^Traveler 3, Visa photo/)).toBeVisible();
  });

  it('shows the error when the disk is full', async () => {
    const { storage } = await renderHome();
    await performAccessibilityAction(/^Sam, Visa photo/, 'move');
    storage.isDiskFull = true;

    await pressButton('Alex');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });
});
