import { Appearance } from 'react-native';

import { setNativeAppearance } from './native-appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the %s preference to the %s colour scheme', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  setNativeAppearance(appearance);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
