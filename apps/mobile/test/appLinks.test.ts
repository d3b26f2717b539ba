import { buildAppLinks } from '../app.config';

it('associates the app with the host of an HTTPS server', () => {
  const { ios, android } = buildAppLinks('https://songs.example.com/');

  expect(ios?.associatedDomains).toContain('applinks:songs.example.com');
  expect(android?.intentFilters?.[0]?.data).toEqual([
    { scheme: 'https', host: 'songs.example.com', path: '/sign-in/link' },
    { scheme: 'https', host: 'songs.example.com', pathPrefix: '/join/' },
  ]);
});

it.each([undefined, 'http://localhost:8000'])('associates no host for %s', (apiUrl) => {
  expect(buildAppLinks(apiUrl)).toEqual({});
});
