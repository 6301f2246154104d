import { RECOUNT_LEDGER } from '@/core/ledger/sync/flush';
import { SIGNED_IN } from '../../rules/support/access';

export default [
  // It names no account, so each recounts only their own ledger.
  {
    call: RECOUNT_LEDGER,
    allowed: SIGNED_IN.filter((who) => who !== 'banned'),
    request: () => ({ collection: 'trades' }),
  },
];
