import { screen } from 'expo-router/testing-library';

import { renderApp } from './support/renderApp';
import { setUpTestApp } from './support/testApp';

setUpTestApp();

it('offers a way back from an unknown link', async () => {
  renderApp('/no/such/screen');
  expect(await screen.findByRole('button', { name: 'Go to Watchlists' })).toBeOnTheScreen();
});
