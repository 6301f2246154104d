import { REPORT_CRASH } from '@/core/common/crashReport';
import { CHECK_NAME } from '@/core/user/nameCheck';
import { EVERYONE } from '../../rules/support/access';

export default [
  { call: CHECK_NAME, allowed: EVERYONE, request: () => ({ displayName: 'Lin' }) },
  {
    call: REPORT_CRASH,
    allowed: EVERYONE,
    request: () => ({ version: '0.3.0', platform: 'web', message: 'Error: oops', frames: [] }),
  },
];
