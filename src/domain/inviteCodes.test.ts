import { parseInviteCode } from './inviteCodes';

describe('parseInviteCode', () => {
  it.each([
    ['lower case', 'k7qm4xpd'],
    ['spaces', ' K7QM 4XPD\n'],
    ['a hyphen', 'K7QM-4XPD'],
    ['a typographic dash', 'K7QM–4XPD'],
    ['a web link', 'https://lapful.example/invite/K7QM4XPD?lang=es'],
    ['an app link', 'lapful://invite/k7qm4xpd'],
    ['a whole message', 'Join us: https://lapful.example/invite/K7QM4XPD\nOr enter K7QM 4XPD'],
  ])('reads a code with %s', (_description, text) => {
    expect(parseInviteCode(text)).toBe('K7QM4XPD');
  });

  it.each(['', 'K7QM4XP', 'K7QM4XPD9', 'https://lapful.example/pets/K7QM4XPD'])(
    'returns null for %j',
    (text) => {
      expect(parseInviteCode(text)).toBeNull();
    },
  );
});
