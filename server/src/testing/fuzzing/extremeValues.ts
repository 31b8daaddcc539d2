export const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'toString'];

export const EXTREME_DATES = [
  ...['1900-01-01', '2199-12-31', '2028-02-29', '2027-03-14', '2027-11-07', '2027-01-12', '2027-01-16'],
  ...['0000-01-01', '2200-01-01', '2027-02-29'],
];

export const EXTREME_TIMES = ['00:00', '00:01', '01:30', '02:30', '23:58', '23:59', '24:00'];

export const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];

export const EXTREME_TEXTS = [
  ...['', ' ', 'a\0b', 'a\ud800', '\udc00a', '\u0301', '\u200b', '\u202eabc', '\uffff', 'İß', '👩‍🏫', '李明'],
  ...['a\r\nb', `'";--`, '\\', '%_', '{a,"b"}', 'NULL', '$1', '(.*', '=1+1', '<b>a</b>'],
  ...PROTOTYPE_KEYS,
];

export const WRONG_TYPE_VALUES = [undefined, null, true, 7, 'text', [], [[]], {}, { toString: null }];
