import { fillField, pressButton, renderApp, restartApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { ApiError, OfflineError } from '@/api/errors';

import { FAKE_CODE, FAKE_PASSWORD, getFakeToken } from '../../../dev/fakeAuth';

const findLibraryHeading = () => screen.findByRole('heading', { name: 'Library' });

async function openSignIn() {
  const device = await createTestDevice({ isSignedIn: false });
  await renderApp(device);
  await fillField('Email', ' Leader@example.com ');
  return device;
}

async function submitPassword(password: string) {
  await pressButton('Use a password');
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitCode(code: string) {
  await pressButton('Email me a sign-in link');
  await fillField('Code', code);
  await pressButton('Sign in');
}

describe('signing in', () => {
  it('opens the Library with a mailed code', async () => {
    await openSignIn();
    await submitCode(FAKE_CODE);

    expect(await findLibraryHeading()).toBeVisible();
  });

  it('explains a wrong code', async () => {
    await openSignIn();
    await submitCode('000000');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeVisible();
  });

  it('opens the Library with a password', async () => {
    await openSignIn();
    await submitPassword(FAKE_PASSWORD);

    expect(await findLibraryHeading()).toBeVisible();
  });

  it('explains a wrong password', async () => {
    await openSignIn();
    await submitPassword('wrong password');

    expect(await screen.findByText(/email and password don't match/)).toBeVisible();
  });

  it('opens the Library after a password is set with a mailed code', async () => {
    await openSignIn();
    await pressButton('Use a password');
    await pressButton('Set or reset password');
    await fillField('Code', FAKE_CODE);
    await fillField('New password', 'open g tuning');
    await pressButton('Save password');

    expect(await findLibraryHeading()).toBeVisible();
  });

  it('opens the Library from a mailed link', async () => {
    const device = await createTestDevice({ isSignedIn: false });
    await renderApp(device, `/sign-in/link#${getFakeToken(device.account)}`);
    await pressButton('Sign in on this device');

    expect(await findLibraryHeading()).toBeVisible();
  });

  it('leads from an expired link to a new one', async () => {
    await renderApp(await createTestDevice({ isSignedIn: false }), '/sign-in/link#expired');
    await pressButton('Sign in on this device');
    await pressButton('Get a new link');

    expect(await screen.findByLabelText('Email')).toBeVisible();
  });

  it('rejects an incomplete email address', async () => {
    await openSignIn();
    await fillField('Email', 'leader@example');
    await pressButton('Email me a sign-in link');

    expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  });

  it('says how long a rate limit lasts', async () => {
    const device = await openSignIn();
    const error = new ApiError(429, { code: 'rate_limited', message: 'Limit exceeded.' }, 610);
    jest.spyOn(device.services.auth, 'signInWithPassword').mockRejectedValue(error);
    await submitPassword(FAKE_PASSWORD);

    expect(await screen.findByText('Too many tries. Try again in 11 minutes.')).toBeVisible();
  });
});

describe('a cached session', () => {
  it.each([
    ['is unreachable', () => Promise.reject(new OfflineError())],
    ['never answers', () => new Promise<never>(() => undefined)],
  ])('opens the Library when the server %s', async (_condition, refreshSession) => {
    const device = await openSignIn();
    await submitPassword(FAKE_PASSWORD);
    device.services.auth.refreshSession = refreshSession;

    await restartApp(device);

    expect(await findLibraryHeading()).toBeVisible();
  });
});

describe('a session that the server has ended', () => {
  beforeEach(async () => {
    const device = await createTestDevice();
    const error = new ApiError(401, { code: 'unauthorized', message: 'The session has ended.' });
    jest.spyOn(device.services.auth, 'refreshSession').mockRejectedValueOnce(error);
    await renderApp(device);
  });

  it('leads to Sign-in', async () => {
    expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeVisible();
  });

  it('lets the user keep playing offline', async () => {
    await pressButton('Keep playing offline');

    expect(await findLibraryHeading()).toBeVisible();
  });

  it('returns to the Library after signing in again', async () => {
    await submitPassword(FAKE_PASSWORD);

    expect(await findLibraryHeading()).toBeVisible();
    expect(
      screen.getAllByRole('heading', { name: 'Library', includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});
