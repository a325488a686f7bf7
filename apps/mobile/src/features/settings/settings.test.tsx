import { screen } from '@testing-library/react-native';

import { darkPalette } from '@/theme/palette';
import { mockFailure, mockResponse, requestLog } from '@test/api-server';
import { createFakePushGateway } from '@test/fakes/push-gateway';
import { createStatus } from '@test/fixtures';
import { pressElement } from '@test/press';
import { renderApp, restartApp } from '@test/render-app';

describe('More', () => {
  it.each([
    ['My city', '/cities'],
    ['My allergens', '/allergens'],
    ['Alerts', '/alerts'],
    ['Widgets help', '/widgets'],
    ['Articles', '/articles'],
    ['Data sources', '/data-sources'],
    ['Privacy statement', '/privacy'],
    ['Report and backup', '/diary-export'],
  ])('opens %s', async (title, expectedPath) => {
    await renderApp({ url: '/more' });
    await pressElement('button', title);
    expect(screen).toHaveSegments(['(main)', expectedPath.slice(1)]);
  });

  it('shows the city and the number of followed allergens', async () => {
    await renderApp({
      url: '/more',
      preferences: { cityId: 'split', followedAllergenIds: ['birch'] },
    });
    expect(screen.getByRole('button', { name: 'My city' })).toHaveTextContent(/Split/);
    expect(screen.getByText('Following 1 allergen')).toBeVisible();
  });

  it.each([
    ['granted', 'On for air'],
    ['denied', 'Alerts can’t reach you'],
  ])('describes an air alert with permission %s as "%s"', async (permission, expectedText) => {
    await renderApp({
      url: '/more',
      preferences: { alertAir: { on: true, band: 'poor' } },
      services: { pushGateway: createFakePushGateway({ permission }) },
    });
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('applies the selected language to the interface and to requests', async () => {
    await renderApp({ url: '/more' });
    await pressElement('button', 'Language');
    await pressElement('radio', 'Hrvatski');
    await pressElement('button', 'Članci');
    const request = requestLog.findLast(({ url }) => url.endsWith('/articles'));
    expect(request.headers.get('Accept-Language')).toBe('hr');
  });

  it('keeps the selected appearance after a restart', async () => {
    await renderApp({ url: '/more' });
    await pressElement('button', 'Appearance');
    await pressElement('radio', 'Dark');
    await restartApp({ url: '/more' });
    expect(screen.getByText('Appearance')).toHaveStyle({ color: darkPalette.text });
  });
});

describe('Data sources', () => {
  it('shows the last update of each feed', async () => {
    const feeds = {
      air: { lastSuccessAt: '2026-08-28T07:05:00Z', failing: false },
      airForecast: { lastSuccessAt: null, failing: false },
      pollen: { lastSuccessAt: '2026-08-27T16:30:00Z', failing: false },
    };
    mockResponse('/status', { ...createStatus(), feeds });
    await renderApp({ url: '/data-sources' });
    expect(screen.getAllByText(/retrieved/).map(({ props }) => props.children)).toEqual([
      'Last retrieved today at 09:05',
      'Not retrieved yet',
      'Last retrieved yesterday at 18:30',
    ]);
  });

  it('marks a failing feed', async () => {
    mockResponse('/status', createStatus({ failingFeed: 'pollen' }));
    await renderApp({ url: '/data-sources' });
    expect(screen.getByText('The latest attempt failed')).toBeVisible();
  });

  it('keeps the credits when the server is unavailable', async () => {
    mockFailure('/*');
    await renderApp({ url: '/data-sources' });
    expect(screen.getAllByText('Couldn’t check the last update')).toHaveLength(3);
    expect(screen.getByRole('link', { name: 'GeoNames' })).toHaveTextContent(/CC BY 4.0/);
  });

  it('lists the band limits of the server', async () => {
    await renderApp({ url: '/data-sources' });
    expect(screen.getByLabelText(/^Good: PM2.5 up to 10, PM10 up to 20/)).toBeVisible();
    expect(screen.getByLabelText(/^Extremely poor: PM2.5 above 75, PM10 above 150/)).toBeVisible();
  });
});

describe('an unknown route', () => {
  it.each([
    ['Air', {}, '/'],
    ['onboarding on a fresh install', null, '/onboarding'],
  ])('leads to %s', async (_name, preferences, expectedPath) => {
    await renderApp({ url: '/unknown', preferences });
    await pressElement('button', 'Go to the start');
    expect(screen).toHavePathname(expectedPath);
  });
});
