import { failRequests } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const waitForCard = ({ page, text }) => page.getByText(text.sponsors.label).waitFor();

captureScreen('sponsor-card', { path: '/pollen', show: waitForCard });

captureScreen('sponsor-card-broken-image', {
  path: '/pollen',
  prepare: ({ page }) => failRequests(page, '/sponsors/images/sample-glasses.png'),
  show: waitForCard,
});
