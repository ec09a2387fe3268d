const ERROR_CELL = /(<[\w:]*c\s[^<>]*\bt=)"e"/g;
const WHOLE_NUMBER_CELL =
  /(<[\w:]*c)(\s[^<>]*)(?<!\/)>((?:<[\w:]*f\b[^<>]*>(?:[^<>]*<\/[\w:]*f>)?)?<[\w:]*v>)(\d{1,15})(?=<)/g;

const attribute = (tag, name) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
const tagsNamed = (xml, name) => xml.match(new RegExp(`<(\\w+:)?${name}\\b[^<>]*>`, 'g')) ?? [];

/** For each cell style, the digits to which its format pads a number: 3 for `000`. Otherwise 0. */
function paddingByStyle(styles) {
  const formats = new Map(
    tagsNamed(styles.split('cellXfs')[0], 'numFmt').map((tag) => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode'),
    ]),
  );
  return tagsNamed(styles.split('cellXfs')[1] ?? '', 'xf').map((tag) => {
    const format = formats.get(attribute(tag, 'numFmtId')) ?? '';
    return /^0{2,64}$/.test(format) ? format.length : 0;
  });
}

const withZeros = (sheet, paddings) =>
  sheet.replace(WHOLE_NUMBER_CELL, (cell, opening, attributes, beforeValue, digits) => {
    const padding = paddings[attribute(attributes, 's') ?? 0];
    if (!padding || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    const untyped = attributes.replace(/\st="n"/, '');
    return `${opening} t="str"${untyped}>${beforeValue}${digits.padStart(padding, '0')}`;
  });

/**
 * Retypes as text the cells of an unpacked workbook that the library would read otherwise than they
 * show: #N/A as empty, which would clear a field, and a 7 that is shown as 007 without its zeros.
 */
export function withCellsAsShown(parts) {
  const textOf = (name) => Buffer.from(parts[name] ?? '').toString();
  const paddings = paddingByStyle(textOf('xl/styles.xml'));
  const sheets = Object.keys(parts)
    .filter((name) => name.includes('worksheets/'))
    .map((name) => {
      const sheet = textOf(name).replace(ERROR_CELL, '$1"str"');
      return [name, Buffer.from(paddings.some(Boolean) ? withZeros(sheet, paddings) : sheet)];
    });
  return { ...parts, ...Object.fromEntries(sheets) };
}
