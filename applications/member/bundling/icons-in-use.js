const fs = require('node:fs');
const path = require('node:path');
const { parseSync, traverse } = require('@babel/core');
const drawings = require('@mdi/js');

const exportName = (icon) => `mdi-${icon}`.replace(/-(.)/g, (_, first) => first.toUpperCase());

/** The SVG path of a MaterialCommunityIcons name, or undefined if there is no such icon. */
const drawingOf = (icon) =>
  /^[a-z][a-z\d-]+$/.test(icon) ? drawings[exportName(icon)] : undefined;

function givesAnIcon({ node, parent }) {
  const name = (node.name ?? node.key ?? node.id ?? node.left)?.name;
  return /icon/i.test(name) || (name === 'name' && /^Icon/.test(parent.name?.name));
}

function iconsInFile(file) {
  const icons = [];
  const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(fs.readFileSync(file, 'utf8'), options), {
    StringLiteral(literal) {
      const { value } = literal.node;
      if (literal.parent.type === 'BinaryExpression' || !drawingOf(value)) return;
      if (literal.findParent(givesAnIcon)) icons.push(value);
    },
  });
  return icons;
}

/** The icons that the code under `folder` gives to an `Icon`, or to a prop or constant named so. */
function iconsInUse(folder) {
  const files = fs.readdirSync(folder, { recursive: true }).filter((name) => /\.jsx?$/.test(name));
  return [...new Set(files.flatMap((name) => iconsInFile(path.join(folder, name))))].sort();
}

module.exports = { drawingOf, iconsInUse };
