import { join, resolve } from "node:path";
import ts from "typescript";

/** Stands for a template substitution whose type is not a union of literals. */
export const WILDCARD = "*";
// The server's HTML templates are strings, so their calls are not in the syntax tree.
const HTML_TEMPLATE_KEY_PATTERN = /\bit\.t\("([\w.]+)"/g;

function getLiteralValues(type) {
  const members = type.isUnion() ? type.types : [type];
  return members.map(member => (member.isLiteral() ? String(member.value) : WILDCARD));
}

function expandTemplate({ head, templateSpans }, checker) {
  return templateSpans.reduce(
    (prefixes, { expression, literal }) => {
      const values = getLiteralValues(checker.getTypeAtLocation(expression));
      return prefixes.flatMap(prefix => values.map(value => prefix + value + literal.text));
    },
    [head.text]
  );
}

function isDottedPath({ head, templateSpans }) {
  const fixedText = head.text + templateSpans.map(span => span.literal.text).join("");
  return /^\w*\.[\w.]*$/.test(fixedText);
}

/**
 * Returns the string literals under `packageDirectory`/src, and every value that a template such
 * as `statuses.${status}` can take according to the type checker.
 */
export function findSourceStrings(packageDirectory) {
  const { config } = ts.readConfigFile(join(packageDirectory, "tsconfig.json"), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, packageDirectory);
  const sourceNames = fileNames.filter(name =>
    resolve(name).startsWith(join(packageDirectory, "src"))
  );
  const program = ts.createProgram(sourceNames, options);
  const checker = program.getTypeChecker();
  const strings = new Set();

  function visitNode(node) {
    if (ts.isStringLiteralLike(node)) strings.add(node.text);
    if (ts.isTemplateExpression(node) && isDottedPath(node)) {
      for (const value of expandTemplate(node, checker)) strings.add(value);
    }
    ts.forEachChild(node, visitNode);
  }
  for (const name of sourceNames) {
    const sourceFile = program.getSourceFile(name);
    visitNode(sourceFile);
    for (const [, key] of sourceFile.text.matchAll(HTML_TEMPLATE_KEY_PATTERN)) strings.add(key);
  }
  return strings;
}
