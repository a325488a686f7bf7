import { fireEvent, screen } from '@testing-library/react-native';

import { waitForRequests } from './render-app';

/** Presses the element with `role` and accessible `name`, and waits for the requests it starts. */
export async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForRequests();
}
