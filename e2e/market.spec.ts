import { expect, test } from './support/fixtures';

test('an index card opens its chart, and Back returns to the Market tab', async ({ app, page }) => {
  await app.open('/market');
  await page.getByRole('button', { name: /^S&P 500, \d/ }).click();
  await expect(page.getByRole('slider', { name: '^GSPC price chart' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('US market open')).toBeVisible();
});

test.describe('touching the chart', () => {
  test.use({ hasTouch: true });

  /** Drags a finger from the chart's center by `[dx, dy]`. Returns a function that lifts it. */
  async function dragOnChart({ page }, [dx, dy]) {
    const box = await page.getByRole('slider', { name: 'AAPL price chart' }).boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    for (let step = 0; step <= 5; step++) {
      const x = box.x + box.width / 2 + (dx * step) / 5;
      const y = box.y + box.height / 2 + (dy * step) / 5;
      await sendTouch(step === 0 ? 'touchStart' : 'touchMove', [{ x, y }]);
    }
    return () => sendTouch('touchEnd', []);
  }

  test('a sideways drag shows the touched bar until the finger lifts', async ({ app, page }) => {
    await app.sendControl('PUT', '/prices/AAPL', { last: '202.01', prevClose: '200' });
    await app.open('/stock/AAPL');
    const liftFinger = await dragOnChart(app, [160, 0]);
    await expect(page.getByTestId('chart-readout')).toContainText(/O[\d.]+L[\d.]+H[\d.]+C202\.01/);

    await liftFinger();
    await expect(page.getByTestId('chart-readout')).toBeHidden();
  });

  test('a vertical drag scrolls the screen', async ({ app, page }) => {
    await app.open('/stock/AAPL');
    const asOfLine = page.getByText(/Nasdaq · as of/);
    await expect(asOfLine).toBeInViewport();
    const liftFinger = await dragOnChart(app, [0, -250]);
    await liftFinger();
    await expect(asOfLine).not.toBeInViewport();
  });
});
