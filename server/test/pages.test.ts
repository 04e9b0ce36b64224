import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createApp } from '../src/createApp.ts';
import { createOwnedAlbum, createTestInvite } from './support/factories.ts';
import { anonymous, testContext } from './support/testServer.ts';

describe.each(['/terms', '/privacy', '/support'])('GET %s', (path) => {
  it.each(['en', 'es'])('names the configured operator and contact in %s', async (lang) => {
    const { text } = await anonymous.get(path).query({ lang }).expect(200);

    expect(text).toContain(`<html lang="${lang}">`);
    expect(text).toContain('Example Pets Ltd');
    expect(text).toContain('mailto:support@lapful.example');
  });

  it('sets no cookie', async () => {
    const response = await anonymous.get(path);

    expect(response.headers['set-cookie']).toBeUndefined();
  });
});

describe('the language of a public page', () => {
  it.each([
    { query: '', expectedLocale: 'es' },
    { query: '?lang=en', expectedLocale: 'en' },
    { query: '?lang=fr', expectedLocale: 'es' },
  ])(
    'is $expectedLocale for a Spanish browser and query $query',
    async ({ query, expectedLocale }) => {
      const { text } = await anonymous.get(`/privacy${query}`).set('Accept-Language', 'es-MX');

      expect(text).toContain(`<html lang="${expectedLocale}">`);
    },
  );
});

describe('GET /privacy', () => {
  it('states that there is no advertising and no sale of personal information', async () => {
    const { text } = await anonymous.get('/privacy');

    expect(text).toMatch(/no advertising.*we do not sell personal information/);
  });
});

describe('GET /invite/:code', () => {
  it('shows the normalized code and links to the app', async () => {
    const { text } = await anonymous.get('/invite/k7qm-4xpd').expect(200);

    expect(text).toContain('K7QM 4XPD');
    expect(text).toContain('href="lapful://invite/K7QM4XPD"');
  });

  it('omits the names of the pet, its owner and the seat', async () => {
    const { owner, pet } = await createOwnedAlbum();
    const { inviteCode } = await createTestInvite(owner, pet);

    const { text } = await anonymous.get(`/invite/${inviteCode}`).expect(200);

    expect(text).not.toMatch(/Biscuit|Maya|Dog sitter/);
  });

  it('returns 404 for a code that is not 8 characters', async () => {
    const { text } = await anonymous.get('/invite/K7QM').expect(404);

    expect(text).toContain('This link is incomplete');
  });

  it('links only to the store listings that are configured', async () => {
    const config = { ...testContext.config, APP_STORE_URL: 'https://store.example/lapful' };

    const { text } = await supertest(createApp({ ...testContext, config })).get('/invite/K7QM4XPD');

    expect(text).toContain('href="https://store.example/lapful"');
    expect(text).not.toContain('Google Play');
  });
});

describe('GET /assets', () => {
  it('serves every font that the style sheet names', async () => {
    const { text } = await anonymous.get('/assets/theme.css').expect(200);
    const fontPaths = [...text.matchAll(/url\('(.+?)'\)/g)].map(([, path]) => `/assets/${path}`);

    const responses = await Promise.all(fontPaths.map((path) => anonymous.get(path)));

    expect(responses.map(({ type }) => type)).toEqual(['font/woff2', 'font/woff2', 'font/woff2']);
  });
});
