import { readdirSync, readFileSync } from 'node:fs';

import { DEFAULT_LANGUAGE, LANGUAGES } from '@liftgate/domain/languages';
import { describe, expect, test } from 'vitest';

import { resolveFromRoot } from '../../dev/scripts/paths';

const WORKSPACES = ['domain', 'functions', 'mobile'];
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
/** No count in the app reaches a million, where Spanish has a further plural form. */
const COUNTS = Array.from({ length: 1000 }, (_, count) => count);

function flattenTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}/${name}`));
}

/** Returns the texts of one locale directory by `file/key`. */
function readTexts(workspace, language): Record<string, string> {
  const directory = resolveFromRoot(workspace, 'src/locales', language);
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.json'))
      .flatMap((file) =>
        flattenTexts(JSON.parse(readFileSync(`${directory}/${file}`, 'utf8')), file),
      ),
  );
}

/** Replaces each plural key with one key for every plural form of `language`. */
function listExpectedKeys(sourceKeys, language) {
  const rules = new Intl.PluralRules(language);
  const forms = [...new Set(COUNTS.map((count) => rules.select(count)))];
  return sourceKeys.flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key],
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

describe.each(WORKSPACES)('%s', (workspace) => {
  const sourceTexts = readTexts(workspace, DEFAULT_LANGUAGE);

  test('has one locale directory for each language', () => {
    const entries = readdirSync(resolveFromRoot(workspace, 'src/locales'), { withFileTypes: true });
    const names = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);

    expect(names.sort()).toEqual([...LANGUAGES].sort());
  });

  describe.each(LANGUAGES)('%s', (language) => {
    const texts = readTexts(workspace, language);
    const expectedKeys = listExpectedKeys(Object.keys(sourceTexts), language);

    test('has a text for every key and plural form', () => {
      expect(expectedKeys.filter((key) => !texts[key])).toEqual([]);
    });

    test('has no other keys', () => {
      expect(Object.keys(texts).filter((key) => !expectedKeys.includes(key))).toEqual([]);
    });

    test('has the placeholders of the English texts', () => {
      for (const [key, text] of Object.entries(texts)) {
        const sourceText = sourceTexts[key] ?? sourceTexts[key.replace(PLURAL_SUFFIX, '_other')];

        expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(sourceText ?? text));
      }
    });
  });
});
