import { fireEvent, screen, within } from '@testing-library/react-native';

import { mockFailure, mockResponse } from '@test/api-server';
import { createPollenLevel, pollenLevels } from '@test/fixtures';
import { pressElement } from '@test/press';
import { advanceTime, pullToRefresh, renderApp, restartApp, setOnline } from '@test/render-app';

const getHero = () => screen.getByTestId('pollen-hero');
const getFirstRow = (testId = 'pollen-row') => screen.getAllByTestId(testId)[0];

function renderPollen({ url = '/pollen', followedAllergenIds = [], cityId = 'zagreb', now } = {}) {
  return renderApp({ url, now, preferences: { followedAllergenIds, cityId } });
}

describe('Pollen', () => {
  it('acceptance 5: ragweed is listed first after following it', async () => {
    mockResponse('/pollen/levels', [
      createPollenLevel('nettle', 3),
      createPollenLevel('ragweed', 1),
    ]);
    await renderPollen();
    expect(getFirstRow()).toHaveTextContent(/^Nettles/);

    await pressElement('button', 'Choose your allergens');
    await pressElement('checkbox', 'Ragweed');
    await pressElement('button', 'Back');
    expect(getFirstRow()).toHaveTextContent(/^Ragweed/);
  });

  it("names the region and station of the user's city", async () => {
    await renderPollen({ cityId: 'dakovo' });
    expect(screen.getByText('Slavonia and Baranja · Osijek station')).toBeOnTheScreen();
  });

  it('gives advice for the highest followed allergen', async () => {
    await renderPollen({ followedAllergenIds: ['grasses', 'ragweed'] });
    expect(getHero()).toHaveTextContent(/High.*Ragweed.*Keep windows shut/);
  });

  it('distinguishes a plant that is not reported from level 0', async () => {
    await renderPollen({ followedAllergenIds: ['birch', 'mugwort'] });
    expect(screen.getByLabelText('Birch. Not reported. Season Mar–May')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Mugwort\. Today: None, measured/)).toBeOnTheScreen();
  });

  it("labels today's level as a forecast until it is measured", async () => {
    mockResponse('/pollen/levels', [
      createPollenLevel('ragweed', 1, { date: '2026-08-27' }),
      createPollenLevel('ragweed', 3, { measured: false }),
    ]);
    await renderPollen({ followedAllergenIds: ['ragweed'] });
    expect(getHero()).toHaveTextContent(/Your allergens today · forecast.*High/);
  });

  it('turns stale while open', async () => {
    mockResponse('/pollen/levels', [
      createPollenLevel('ragweed', 1, { date: '2026-08-26' }),
      createPollenLevel('ragweed', 1, { measured: false }),
    ]);
    await renderPollen({ now: '2026-08-28T00:00:00+02:00' });
    expect(screen.queryByText('Data may be out of date')).toBeNull();

    await advanceTime(61_000);
    expect(screen.getByText('Data may be out of date')).toBeOnTheScreen();
    expect(getHero()).toHaveTextContent(/No recent measurement/);
  });

  it('shows cached levels and their time after a restart offline', async () => {
    await renderPollen();
    setOnline(false);
    await restartApp({ url: '/pollen' });
    expect(screen.getByText('You’re offline. Last updated today at 09:35.')).toBeOnTheScreen();
    expect(getFirstRow()).toHaveTextContent(/^Ragweed.*High/);
  });

  it('shows the levels cached at launch when it is first opened offline', async () => {
    await renderPollen({ url: '/more' });
    setOnline(false);
    await restartApp({ url: '/pollen' });
    expect(screen.getByText('Zagreb station')).toBeOnTheScreen();
    expect(getFirstRow()).toHaveTextContent(/^Ragweed.*High/);
  });

  it('keeps the levels and shows a toast when a refresh fails', async () => {
    await renderPollen();
    mockFailure('/pollen/levels');
    await pullToRefresh();
    expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(getFirstRow()).toHaveTextContent(/^Ragweed.*High/);
  });

  it('recovers from a failed request', async () => {
    const restoreServer = mockFailure('/pollen/levels');
    await renderPollen();
    restoreServer();
    await pressElement('button', 'Try again');
    expect(getHero()).toHaveTextContent(/High/);
  });

  it('asks for a city when the stored one is unknown', async () => {
    await renderPollen({ cityId: 'removed-city' });
    await pressElement('button', 'Pick a city');
    expect(screen).toHavePathname('/cities');
  });
});

describe('Allergen picker', () => {
  it('saves each change at once', async () => {
    await renderPollen({ url: '/allergens', followedAllergenIds: ['birch'] });
    await pressElement('checkbox', 'Birch');
    await pressElement('checkbox', 'Mugwort');
    await restartApp({ url: '/allergens' });
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Mugwort/);
  });

  it('filters by Latin name', async () => {
    await renderPollen({ url: '/allergens' });
    fireEvent.changeText(screen.getByLabelText('Search plants'), 'betula');
    expect(screen.getByRole('checkbox')).toHaveTextContent(/^Birch/);
  });
});

describe('Pollen calendar', () => {
  it.each([
    ['zagreb', 'Mar–May · peak Apr'],
    ['split', 'Mar–May'],
  ])('starts with the followed season in the climate of %s', async (cityId, expectedText) => {
    await renderPollen({ url: '/pollen-calendar', followedAllergenIds: ['birch'], cityId });
    expect(within(getFirstRow('season-row')).getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the seasons without the regions', async () => {
    mockFailure('/pollen/regions');
    await renderPollen({ url: '/pollen-calendar', followedAllergenIds: ['birch'] });
    expect(getFirstRow('season-row')).toHaveTextContent(/^Birch/);
  });

  it('marks the current month in Zagreb time', async () => {
    await renderPollen({ url: '/pollen-calendar', now: '2026-08-31T22:30:00Z' });
    expect(screen.getByLabelText('Current month: September')).toBeOnTheScreen();
  });
});

describe('Weekly ranking', () => {
  beforeEach(() => {
    mockResponse('/pollen/levels', [
      ...pollenLevels,
      createPollenLevel('grasses', 2, { regionId: 'slavonia' }),
    ]);
    return renderPollen({ url: '/pollen-week' });
  });

  it('ranks all regions by default', () => {
    expect(getFirstRow('weekly-ranking-row')).toHaveTextContent(/Ragweed.*High.*1 day · 1 region/);
  });

  it('ranks the selected region only', async () => {
    await pressElement('radio', 'Slavonia and Baranja');
    expect(screen.getByTestId('weekly-ranking-row')).toHaveTextContent(/Grasses.*Moderate/);
  });

  it('names a region that is missing from the national ranking', () => {
    expect(screen.getByText('No recent measurement: Central Dalmatia.')).toBeOnTheScreen();
  });

  it('says when a region has reported nothing', async () => {
    await pressElement('radio', 'Central Dalmatia');
    expect(screen.getByText('Nothing reported this week')).toBeOnTheScreen();
  });
});
