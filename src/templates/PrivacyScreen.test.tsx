import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

it.each([
  ['ios', /App Store/, /Android|Google Play/],
  ['android', /Google Play/, /iOS|iCloud|iPhone|Apple|App Store/],
] as const)(
  'shows only the text for %s',
  async (platform, expectedText, otherPlatformText) => {
    await renderApp(createTestServices({ platform }), {
      initialUrl: '/privacy',
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryAllByText(otherPlatformText)).toEqual([]);
  },
);
