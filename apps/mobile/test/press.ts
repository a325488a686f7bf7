import { fireEvent, screen } from '@testing-library/react-native';

import { waitForRequests } from './render-app';

async function pressElement(element) {
  fireEvent.press(element);
  await waitForRequests();
}

export const pressLabel = (label) => pressElement(screen.getByLabelText(label));

export const pressText = (text) => pressElement(screen.getByText(text));
