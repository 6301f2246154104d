import { ENSURE_USER } from '@/core/user';
import { SIGNED_IN } from '../../rules/access';

export default [{ call: { name: ENSURE_USER }, allowed: SIGNED_IN, request: () => ({ displayName: null }) }];
