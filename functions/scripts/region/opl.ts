import { open } from 'node:fs/promises';

/** One line of osmium's text format. Tag values keep OPL's `%hex%` escapes. */
export interface OplObject {
  /** The type letter and the number, such as `n12` or `w34`. */
  id: string;
  tags: Record<string, string>;
  /** The ids of a way's nodes, or of a relation's members. */
  references: string[];
}

export function parseOplLine(line: string): OplObject {
  const [id = '', ...fields] = line.split(' ');
  const listItems = (prefix: string) =>
    fields
      .filter((field) => field.startsWith(prefix) && field.length > 1)
      .flatMap((field) => field.slice(1).split(','));
  return {
    id,
    tags: Object.fromEntries(listItems('T').map((tag) => tag.split('='))),
    references: [...listItems('N'), ...listItems('M').map((member) => member.replace(/@.*/, ''))],
  };
}

export function replaceOplTags(line: string, tags: OplObject['tags']): string {
  const tagList = Object.entries(tags).map(([key, value]) => `${key}=${value}`);
  return line.replace(/ T\S*/, () => ` T${tagList.join(',')}`);
}

export function decodeOplValue(value: string): string {
  return value.replace(/%([0-9a-f]+)%/g, (_, hex: string) =>
    String.fromCodePoint(parseInt(hex, 16)),
  );
}

export async function* readLines(filePath: string): AsyncGenerator<string> {
  const file = await open(filePath);
  yield* file.readLines();
}
