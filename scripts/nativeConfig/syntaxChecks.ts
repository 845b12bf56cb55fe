import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XML } from 'expo/config-plugins';

import { listOutputs, readOutput } from './prebuild';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = [
  { language: 'swift', pattern: /\.swift$/, functionKeyword: 'func' },
  { language: 'kotlin', pattern: /\.kt$/, functionKeyword: 'fun' },
];

const XML_FILE = /\.(xml|plist|entitlements|storyboard|xcprivacy)$/;

/** The parser recovers from a missing token with an empty leaf, and not with an ERROR node. */
const isSyntaxError = (node: SgNode): boolean =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');

const listSyntaxErrors = (node: SgNode): string[] =>
  isSyntaxError(node)
    ? [`${node.kind()} at line ${node.range().start.line + 1}`]
    : node.children().flatMap(listSyntaxErrors);

describe('syntax', () => {
  for (const { language, pattern, functionKeyword } of LANGUAGES) {
    const checkSource = (source: string): string[] =>
      listSyntaxErrors(parse(language, source).root());

    it(`parses the generated ${language}`, () => {
      const files = listOutputs(pattern);
      assert.notDeepEqual(files, []);
      for (const file of files) {
        assert.deepEqual(checkSource(readOutput(file)), [], file);
      }
    });

    it(`detects a missing brace in ${language}`, () => {
      const source = `class A {\n  ${functionKeyword} run() { stop() }\n`;
      assert.notDeepEqual(checkSource(source), []);
    });
  }

  it('parses the generated XML and property lists', async () => {
    const files = listOutputs(XML_FILE);
    assert.notDeepEqual(files, []);
    for (const file of files) {
      await assert.doesNotReject(XML.parseXMLAsync(readOutput(file)), file);
    }
  });
});
