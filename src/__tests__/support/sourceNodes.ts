import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as ts from 'typescript';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns every syntax node of the TypeScript files under src/, tests excluded. */
export function listSourceNodes() {
  const nodes: ts.Node[] = [];
  function collectNode(node: ts.Node) {
    nodes.push(node);
    node.forEachChild(collectNode);
  }
  for (const filePath of ts.sys.readDirectory(SOURCE_DIRECTORY, ['.ts', '.tsx'], ['**/__tests__'])) {
    collectNode(ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest, true));
  }
  return nodes;
}
