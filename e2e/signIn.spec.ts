import { generateEmail } from '../test/server/sessions';
import { expect, fillField, tapButton, test } from './support/fixtures';

test('a new user signs in with a mailed link', async ({ openDevice, server }) => {
  const email = generateEmail();
  const page = await openDevice();
  await page.goto('/');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Email me a sign-in link');

  await page.goto((await server.mailbox.takeMail(email)).link!);
  await tapButton(page, 'Sign in on this device');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a password set on one device signs in on another', async ({ openDevice, server }) => {
  const email = generateEmail();
  const firstDevice = await openDevice();
  await firstDevice.goto('/sign-in/password');
  await fillField(firstDevice, 'Email', email);
  await tapButton(firstDevice, 'Set or reset password');
  await fillField(firstDevice, 'Code', (await server.mailbox.takeMail(email)).code!);
  await fillField(firstDevice, 'New password', 'open g tuning');
  await tapButton(firstDevice, 'Save password');
  await firstDevice.getByRole('heading', { name: 'Library' }).waitFor();

  const secondDevice = await openDevice();
  await secondDevice.goto('/sign-in/password');
  await fillField(secondDevice, 'Email', email);
  await fillField(secondDevice, 'Password', 'open g tuning');
  await tapButton(secondDevice, 'Sign in');

  await expect(secondDevice.getByRole('heading', { name: 'Library' })).toBeVisible();
});
