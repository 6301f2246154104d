import { DISPLAY_NAME_MAX_LENGTH } from './user';

const SHORTEST_PASSWORD = 8;

/** The sign-in form, as typed. */
export interface LoginEntry {
  purpose: 'signIn' | 'signUp' | 'reset';
  name: string;
  email: string;
  password: string;
  acceptsTerms: boolean;
}

export interface LoginProblems {
  name?: 'nameLength';
  email?: 'notAnEmail';
  password?: 'noPassword' | 'shortPassword';
  acceptsTerms?: 'termsNotAccepted';
}

/** Autocomplete adds a space, and a Chinese keyboard types a full-width at sign. */
export function cleanEmail(typed: string): string {
  return typed.normalize('NFKC').trim();
}

export function loginProblems({ purpose, name, email, password, acceptsTerms }: LoginEntry): LoginProblems {
  const problems: LoginProblems = {};
  const nameLength = name.trim().length;
  if (!/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(cleanEmail(email))) problems.email = 'notAnEmail';
  if (purpose === 'signIn' && password === '') problems.password = 'noPassword';
  if (purpose === 'signUp' && password.length < SHORTEST_PASSWORD) problems.password = 'shortPassword';
  if (purpose === 'signUp' && (nameLength === 0 || nameLength > DISPLAY_NAME_MAX_LENGTH)) problems.name = 'nameLength';
  if (purpose === 'signUp' && !acceptsTerms) problems.acceptsTerms = 'termsNotAccepted';
  return problems;
}
