import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeLocationProvider } from '@test/fakes/location-provider';
import { renderApp, waitForRequests } from '@test/render-app';

it('sets the city of the previous screen and returns to it', async () => {
  await renderApp({ url: '/pollen' });
  act(() => router.navigate('/cities'));
  fireEvent.changeText(screen.getByLabelText('Search cities'), 'djakovo');
  fireEvent.press(screen.getByLabelText('Đakovo, Nearest air station: Osijek'));
  await waitForRequests();
  expect(screen.getByText(/^Slavonia and Baranja/)).toBeOnTheScreen();
});

it('marks the current city', async () => {
  await renderApp({ url: '/cities', preferences: { cityId: 'imotski' } });
  expect(screen.getByLabelText('Imotski, My city, No air station nearby')).toBeOnTheScreen();
});

it('says when no city matches', async () => {
  await renderApp({ url: '/cities' });
  fireEvent.changeText(screen.getByLabelText('Search cities'), 'Ljubljana');
  expect(screen.getByText('No city by that name')).toBeOnTheScreen();
});

it('lists the nearest city first on request', async () => {
  const location = createFakeLocationProvider({
    status: 'found',
    coordinates: { lat: 46.4, lon: 16.4 },
  });
  await renderApp({ url: '/cities', services: { location } });
  fireEvent.press(screen.getByLabelText('Use my location'));
  await waitForRequests();
  expect(screen.getAllByRole('button', { name: /air/i })[0]).toHaveTextContent(/^Čakovec/);
});
