import { failRequests } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const scrollToCard = ({ page, text }) =>
  page.getByText(text.sponsors.label).scrollIntoViewIfNeeded();

captureScreen('sponsor-card', { path: '/pollen', show: scrollToCard });

captureScreen('sponsor-card-broken-image', {
  path: '/pollen',
  prepare: ({ page }) => failRequests(page, '/sponsors/images/sample-glasses.png'),
  show: scrollToCard,
});
