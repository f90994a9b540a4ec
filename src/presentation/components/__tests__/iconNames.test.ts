import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import * as ts from 'typescript';
import { listSourceNodes } from '../../../__tests__/support/sourceNodes';
import { LIGHT_COLORS } from '../../theme/colors';

/** Returns the value of an `icon` prop, field or default, of Icon's `name`, or of an `*_ICONS` table. */
function getIconExpression(node: ts.Node) {
  if (ts.isJsxAttribute(node) && node.name.getText() === 'name') {
    return node.parent.parent.tagName.getText() === 'Icon' ? node.initializer : undefined;
  }
  if (ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isBindingElement(node)) {
    return node.name.getText() === 'icon' ? node.initializer : undefined;
  }
  return ts.isVariableDeclaration(node) && node.name.getText().endsWith('_ICONS')
    ? node.initializer
    : undefined;
}

function listStringValues(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteral(node)) return [node.text];
  if (ts.isJsxExpression(node) || ts.isAsExpression(node)) return listStringValues(node.expression);
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(listStringValues);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(listStringValues);
  return ts.isPropertyAssignment(node) ? listStringValues(node.initializer) : [];
}

const iconNames = listSourceNodes()
  .map(getIconExpression)
  .flatMap(listStringValues)
  // In a table of colours, the `icon` field holds a colour token.
  .filter((name) => !(name in LIGHT_COLORS));

it('finds icon names in props, conditions, defaults and tables', () => {
  expect(iconNames).toEqual(expect.arrayContaining(['database', 'unlink', 'info-circle', 'ellipsis-h']));
});

it('uses only icons that FontAwesome 5 Free has in its solid style', () => {
  expect(iconNames.filter((name) => !FontAwesome5.hasIcon(name, 'solid'))).toEqual([]);
});
