import { expect, test } from './support/fixtures';
import { getSimulatedState } from './support/simulator';

test('a new setpoint reaches the air-con unit', async ({
  app,
  page,
  account,
  site,
  zone,
  aircon,
}) => {
  await app.signIn(account);
  await app.openZone(site, zone);
  await page.getByRole('switch', { name: 'Air-con' }).click();
  await expect
    .poll(() => getSimulatedState(aircon.serial))
    .toMatchObject({ on: true, setpointC: 24 });

  await app.getButton('Decrease Temperature').click();

  await expect
    .poll(() => getSimulatedState(aircon.serial))
    .toMatchObject({ on: true, setpointC: 23 });
  await expect(page.getByRole('slider', { name: 'Temperature' })).toHaveAttribute(
    'aria-valuenow',
    '23',
  );
});
