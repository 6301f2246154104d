import { createURL } from 'expo-linking';
import { surroundings } from '@/lib/surroundings';

/** What can come before a route in a link to the app: the operator's web build if there is one, and the app's own scheme. */
export function linkPrefixes(): string[] {
  return [surroundings.webUrl, createURL('/')].flatMap((base) => (base ? base.replace(/\/$/, '') : []));
}

/** The address that opens a route for anybody. */
export function publicLinkTo(path: string): string {
  return linkPrefixes()[0] + path;
}

/** A route with its parameters, such as `/dca/result?fund=000001`. Missing ones are left out. */
export function pathWith(pathname: string, params: Partial<Record<string, string | null>>): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `${pathname}?${pairs.join('&')}`;
}
