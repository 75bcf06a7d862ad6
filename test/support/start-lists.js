import { planImport } from '@staffetta/server/start-lists/plan-import';
import { readStartList } from '@staffetta/server/start-lists/read-start-list';
import { readFileSync } from 'node:fs';

export const sampleList = (name) => readFileSync(new URL(`../fixtures/start-lists/${name}`, import.meta.url));

export const EXPECTED_LISTS = JSON.parse(sampleList('expected.json'));

/** What a file would add to an empty event of 2027. */
export async function readList(content, choices) {
  const { layout, rows } = await readStartList({ bytes: Buffer.from(content), eventYear: 2027, ...choices });
  const { accepted, summary } = planImport(rows, []);
  const participants = accepted.map(({ read: { row, unread, ...rest } }) => ({ birthYear: null, sex: null, ...rest }));

  return { ...summary, layout, participants };
}
