import { parseUtcOffset } from '../typedNumbers';

test.each([
  ['-240', -240],
  ['330', 330],
  ['0', 0],
  ['15', 15],
  ['-720', -720],
  ['+840', 840],
  ['9 min', 9],
  ['-300', -300],
  ['-400 min', -400],
  ['-4:00', -240],
  ['+05:30', 330],
  ['-0:44:30', -44.5],
  ['5h45', 345],
  ['-4 hours', -240],
  ['UTC', 0],
  ['UTC-4', -240],
  ['gmt + 1', 60],
  ['UTC+5:30', 330],
  ['UTC+5.5', 330],
  ['UTC+5,75', 345],
  ['GMT+5.30', 330],
  ['(UTC−03:30)', -210],
  ['+0530', 330],
  ['0530', 330],
  ['-0400', -240],
  ['-1000', -600],
  ['GMT+0100', 60],
])('reads %s as %d minutes', (text, value) => {
  expect(parseUtcOffset(text)).toEqual({ value });
});

test.each(['-4', '+1', '5.5', '+05', '14', '-14'])(
  'refuses %s, which probably means hours',
  (text) => {
    expect(parseUtcOffset(text)).toEqual({ errorCode: 'probablyHours' });
  },
);

test.each(['-400', '-500', '+100', '+530', '545', '-230'])(
  'refuses %s, which can be hours without a colon or minutes',
  (text) => {
    expect(parseUtcOffset(text)).toEqual({ errorCode: 'ambiguousUnit' });
  },
);

test.each(['-721', '841', '1000', 'UTC+15', '-12:01'])('reports %s as out of range', (text) => {
  expect(parseUtcOffset(text)).toEqual({ errorCode: 'outOfRange' });
});

test.each(['+053', '+0575', '5:3', '5:60', 'UTC+530', 'UTC+5.3', 'UTC+', 'EST'])(
  'reports %s as malformed',
  (text) => {
    expect(parseUtcOffset(text)).toEqual({ errorCode: 'malformed' });
  },
);
