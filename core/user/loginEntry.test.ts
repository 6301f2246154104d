import { expect, test } from 'vitest';
import { loginErrors } from './loginEntry';

const entry = { purpose: 'signUp', name: '林', email: ' lin＠example.com ', password: '12345678', acceptsTerms: true };

test('a new account needs a name, an address, eight characters and accepted terms', () => {
  expect(loginErrors(entry)).toEqual({});
  expect(loginErrors({ ...entry, name: ' ', email: 'lin@example', password: '1234567', acceptsTerms: false })).toEqual({
    name: 'nameLength',
    email: 'notAnEmail',
    password: 'shortPassword',
    acceptsTerms: 'termsNotAccepted',
  });
});

test('signing in takes any password but none, and a reset needs only the address', () => {
  expect(loginErrors({ ...entry, purpose: 'signIn', name: '', password: '1' })).toEqual({});
  expect(loginErrors({ ...entry, purpose: 'signIn', password: '' })).toEqual({ password: 'noPassword' });
  expect(loginErrors({ ...entry, purpose: 'reset', name: '', password: '' })).toEqual({});
});
