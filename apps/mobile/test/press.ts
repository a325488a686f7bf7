import { fireEvent, screen } from '@testing-library/react-native';

import { waitForRequests } from './render-app';

async function pressAndWait(element) {
  fireEvent.press(element);
  await waitForRequests();
}

export const pressElement = (role, name) => pressAndWait(screen.getByRole(role, { name }));

export const pressLabel = (label) => pressAndWait(screen.getByLabelText(label));

export const pressText = (text) => pressAndWait(screen.getByText(text));
