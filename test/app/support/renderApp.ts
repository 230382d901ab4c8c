import { configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

configure({ asyncUtilTimeout: 20_000 });

/** Mounts the real routes at `initialUrl`. Call `setUpTestApp` first. */
export function renderApp(initialUrl = '/') {
  const result = renderRouter('./src/app', { initialUrl });
  // renderRouter enables fake timers, but requests to the fake server need real ones.
  jest.useRealTimers();
  return result;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
