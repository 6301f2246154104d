export interface TestLogin {
  email: string;
  password: string;
  displayName: string;
  about: string;
}

const PASSWORD = 'growth-rings';

export const TEST_LOGINS = {
  investor: {
    email: 'investor@ringwood.test',
    password: PASSWORD,
    displayName: 'Lin Yue',
    about: 'a few years of trades',
  },
  newcomer: { email: 'newcomer@ringwood.test', password: PASSWORD, displayName: 'Chen Mo', about: 'an empty ledger' },
} satisfies Record<string, TestLogin>;
