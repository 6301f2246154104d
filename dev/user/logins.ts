import type { Role } from '@/core/user/user';

export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
  role: Role;
  about: string;
}

function login(name: string, displayName: string, role: Role, about: string): TestLogin {
  return { email: `${name}@ringwood.test`, password: 'growth-rings', displayName, role, about };
}

export const TEST_LOGINS = {
  investor: login('investor', 'Lin Yue', 'investor', 'a few years of trades'),
  newcomer: login('newcomer', 'Chen Mo', 'investor', 'an empty ledger'),
  planner: login('planner', 'Zhou Heng', 'planner', 'a planner with live portfolios'),
  secondPlanner: login('planner2', '沈知秋', 'planner', 'another planner'),
  moderator: login('moderator', 'Gu An', 'moderator', 'staff, with reports to review'),
};
