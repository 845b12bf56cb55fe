import { PROJECT_ROW_NAME, renderPreview } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import {
  getStoredPassport,
  getStoredVisa,
  seedProject,
} from '@dev/testing/seedProjects';
import {
  flushPendingUpdates,
  getButton,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const getNameField = () => screen.getByLabelText('Traveler name (optional)');

const enterName = async (name: string): Promise<void> => {
  fireEvent.changeText(getNameField(), name);
  await flushPendingUpdates();
};

/** Opens Alex's visa photo while `passportOwner` has a passport page. */
const renderWithPassportOf = async (passportOwner: string) => {
  const services = createTestServices();
  await seedProject(services, {
    kind: 'passport',
    fields: { travelerName: passportOwner },
  });
  return renderPreview({ services, fields: { travelerName: 'Alex' } });
};

describe('traveler name', () => {
  it('goes into the file name', async () => {
    const { photoLibrary } = await renderPreview();
    await enterName('Alex');

    await pressButton('Save JPG');

    expect(photoLibrary.savedPhotos[0]?.name).toMatch(
      /^visa-photo-alex-\d{8}-\d{4}\.jpg$/,
    );
  });

  it('is shown on Home', async () => {
    await renderPreview();
    await enterName('Alex');

    await pressButton('Back to edit');
    await pressButton('Back');

    expect(getButton(PROJECT_ROW_NAME)).toHaveAccessibleName(/, Alex,/);
  });

  it('keeps a trailing space while the user types', async () => {
    await renderPreview();

    await enterName('Alex ');

    expect(getNameField()).toHaveDisplayValue('Alex ', {
      normalizer: (text) => text,
    });
  });

  it('takes an earlier name in one tap', async () => {
    const services = await renderWithPassportOf('Sam');

    await pressButton('Sam');

    expect(getNameField()).toHaveDisplayValue('Sam');
    expect(getStoredVisa(services).travelerName).toBe('Sam');
  });

  it('allows another save under a new name', async () => {
    await renderPreview();
    await pressButton('Save JPG');

    await enterName('Alex');

    expect(getButton('Save JPG')).toBeEnabled();
  });

  it('shows a message when it cannot be stored', async () => {
    const { storage } = await renderPreview();
    storage.isDiskFull = true;

    await enterName('Alex');

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(getNameField()).toHaveDisplayValue('Alex');
  });
});

describe('next step', () => {
  it('is offered after a save when only another traveler has the other file', async () => {
    await renderWithPassportOf('Sam');
    expect(queryButton(/^Next/)).toBeNull();

    await pressButton('Save JPG');

    expect(getButton('Next: passport page')).toBeEnabled();
  });

  it('is not offered when the traveler has both files', async () => {
    await renderWithPassportOf('Alex');

    await pressButton('Save JPG');

    expect(getButton('Done')).toBeEnabled();
    expect(queryButton(/^Next/)).toBeNull();
  });

  it('opens the passport editor for the same traveler and keeps the visa photo', async () => {
    const services = await renderPreview({ fields: { travelerName: 'Alex' } });
    await pressButton('Save JPG');
    const savedVisa = getStoredVisa(services);

    await pressButton('Next: passport page');
    await pressButton(/^Take photo/);
    await pressButton('Take photo');

    expect(screen.getByText('Page found')).toBeVisible();
    expect(getStoredPassport(services).travelerName).toBe('Alex');
    expect(getStoredVisa(services)).toEqual(savedVisa);
  });
});
