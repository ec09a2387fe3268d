const path = require('node:path');
const shipped = require('@shared/theme/icons');
const { iconsInUse } = require('./icons-in-use');

test('every icon that the code names is listed in theme/icons.js, and has a drawing', () => {
  const used = iconsInUse(path.join(__dirname, '../src'));
  expect(used).toContain('arrow-left');
  expect(used.filter((name) => !shipped[name])).toEqual([]);
});
