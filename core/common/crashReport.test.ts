import { expect, test } from 'vitest';
import { crashReportOf, MAX_CRASH_FRAMES, MAX_CRASH_TEXT_LENGTH } from './crashReport';

const APP = { version: '0.3.0', platform: 'ios 27.0' };
const reportOf = (message, ...lines) =>
  crashReportOf(Object.assign(new TypeError(message), { stack: [`TypeError: ${message}`, ...lines].join('\n') }), APP);

test.each([
  ["Cannot read property 'units' of undefined", "Cannot read property 'units' of undefined"],
  ["Cannot read properties of null (reading 'nav')", "Cannot read properties of null (reading 'nav')"],
  ['Minified React error #185; visit https://react.dev/errors/185', 'Minified React error #185; visit …'],
  ['No NAV for 000001 on 2024-03-01 at ¥1,200.50', 'No NAV for … on … at …'],
  ['lin@example.com holds 招商白酒 in users/abc/trades', '… holds … in …'],
  [`Unexpected token 'm', "my secret plan" is not valid JSON`, 'Unexpected token … … is not valid JSON'],
])('the message "%s" keeps its words and loses its data', (message, sent) => {
  expect(reportOf(message).message).toBe(`TypeError: ${sent}`);
});

test("each engine's frames keep their function, file and place, and lose their folders", () => {
  const { frames } = reportOf(
    'oops',
    '    at HoldingCard (address at /var/containers/5F2A/Ringwood.app/main.jsbundle:1:482113)',
    '    at https://ringwood.example/_expo/static/js/web/index-9f2c.js:12:345',
    'render@https://ringwood.example/js/parts.js?user=lin:3:4',
    '    at map (native)',
  );
  expect(frames).toEqual([
    'HoldingCard (main.jsbundle:1:482113)',
    'anonymous (index-9f2c.js:12:345)',
    'render (parts.js:3:4)',
  ]);
});

test('a report is small whatever was thrown', () => {
  const { message, frames } = reportOf('long '.repeat(100_000), ...new Array(500).fill('at loop (index.js:1:1)'));
  expect([message.length, frames.length]).toEqual([MAX_CRASH_TEXT_LENGTH, MAX_CRASH_FRAMES]);
  expect(crashReportOf({ amount: 5 }, APP)).toEqual({ ...APP, message: 'object: was thrown', frames: [] });
});
