import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

const WINTER_OFFSET_MINUTES = { 'Asia/Shanghai': -480, 'America/Los_Angeles': 480 };

/** Runs the tests once on a device in Shanghai and once on one in Los Angeles. */
export function describeInBothZones(title, tests) {
  describe.each(Object.keys(WINTER_OFFSET_MINUTES))(`${title}, in %s`, (zone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', zone);
      expect(new Date(2024, 0, 1).getTimezoneOffset()).toBe(WINTER_OFFSET_MINUTES[zone]);
    });
    afterAll(() => {
      vi.unstubAllEnvs();
    });
    tests();
  });
}
