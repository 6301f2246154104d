import { MAX_DISPLAY_NAME_LENGTH } from './user';

export const MIN_PASSWORD_LENGTH = 8;

/** The sign-in form, as typed. */
export interface LoginEntry {
  purpose: 'signIn' | 'signUp' | 'reset';
  name: string;
  email: string;
  password: string;
  acceptsTerms: boolean;
}

export interface LoginErrors {
  name?: 'nameLength';
  email?: 'notAnEmail';
  password?: 'noPassword' | 'shortPassword';
  acceptsTerms?: 'termsNotAccepted';
}

/** Autocomplete adds a space, and a Chinese keyboard types a full-width at sign. */
export function cleanEmail(typed: string): string {
  return typed.normalize('NFKC').trim();
}

export function loginErrors({ purpose, name, email, password, acceptsTerms }: LoginEntry): LoginErrors {
  const errors: LoginErrors = {};
  const nameLength = name.trim().length;
  if (!/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(cleanEmail(email))) errors.email = 'notAnEmail';
  if (purpose === 'signIn' && password === '') errors.password = 'noPassword';
  if (purpose === 'signUp' && password.length < MIN_PASSWORD_LENGTH) errors.password = 'shortPassword';
  if (purpose === 'signUp' && (nameLength === 0 || nameLength > MAX_DISPLAY_NAME_LENGTH)) errors.name = 'nameLength';
  if (purpose === 'signUp' && !acceptsTerms) errors.acceptsTerms = 'termsNotAccepted';
  return errors;
}
