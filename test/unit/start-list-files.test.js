import { LIMITS } from '@staffetta/domain/limits';
import { textOf } from '@staffetta/server/uploads/text';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, it } from 'node:test';
import Papa from 'papaparse';

import { EXPECTED_LISTS, readList, sampleList } from '../support/start-lists.js';
import { workbook } from '../support/workbook.js';

const tableOf = (text) => Papa.parse(text, { delimiter: /[\t;,]/.exec(text)[0] }).data;

describe("an organiser's start list", () => {
  for (const [name, expected] of Object.entries(EXPECTED_LISTS)) {
    async function check(content, change = String) {
      const { participants, skipped, unread } = await readList(content);
      const changed = (_, value) => (typeof value === 'string' ? change(value) : value);
      const [actual, wanted] = [participants, expected.participants].map((all) =>
        JSON.parse(JSON.stringify(all, changed)),
      );

      assert.deepEqual([actual, skipped.length, unread], [wanted, expected.skippedRows, []]);
    }

    it(`is read from ${name}`, () => check(sampleList(name)));

    if (name.endsWith('.xlsx')) continue;

    it(`is the same when ${name} is saved another way`, async () => {
      const text = textOf(sampleList(name));

      for (const delimiter of [',', ';', '\t', '|']) {
        for (const newline of ['\n', '\r\n', '\r']) await check(Papa.unparse(tableOf(text), { delimiter, newline }));
      }

      for (const spelled of [text, text.replace(/[^µ]+/g, (part) => part.toUpperCase()), text.toLowerCase()]) {
        for (const encoding of ['utf8', 'utf16', 'utf16le', 'utf16be', 'windows-1252']) {
          const bytes = iconv.encode(spelled, encoding);

          if (iconv.decode(bytes, encoding) === spelled) await check(bytes, (value) => value.toLowerCase());
        }
      }

      await check(workbook({ Iscritti: tableOf(text).map((cells) => cells.slice(0, 26)) }));
    });
  }

  const NAMES = {
    'Windows-1252': ['Niccolò', 'Iñaki'],
    'Windows-1250': ['Jiří', 'Łukasz'],
    MacRoman: ['Hélène', 'François'],
    cp850: ['Jürgen', 'Mosè'],
  };

  for (const [encoding, names] of Object.entries(NAMES)) {
    it(`offers the right spelling of names saved as ${encoding}, and no word of a history`, async () => {
      const bytes = iconv.encode(`Bib;Name;Allergies\n1;${names[0]};Pénicilline\n2;${names[1]};\n`, encoding);
      const { spellings } = (await readList(bytes)).layout;
      const { participants } = await readList(bytes, { encoding });

      assert.deepEqual(new Set(spellings.find((spelling) => spelling.encoding === encoding).names), new Set(names));
      assert.deepEqual(
        [participants.map(({ name }) => name), participants[0].history],
        [names, { allergies: ['Pénicilline'] }],
      );
    });
  }

  it('asks nothing about spelling when it is in Unicode', async () => {
    assert.deepEqual((await readList('Bib;Name\n1;Niccolò\n')).layout.spellings, []);
  });

  it('comes from the sheet that has one, or from the one chosen', async () => {
    const header = ['Pett.', 'Atleta'];
    const bytes = workbook({
      Note: [['Orari', 'Partenza']],
      Vuoto: [],
      '42K': [header, [1, 'Ada']],
      '21K': [header, [2, 'Ugo']],
    });
    const [found, chosen] = [await readList(bytes), await readList(bytes, { sheet: 2 })];

    assert.deepEqual([found.layout.sheets, found.layout.sheet], [['Note', '42K', '21K'], 1]);
    assert.deepEqual([found.first.name, chosen.first.name], ['Ada', 'Ugo']);
  });
});

describe('a file that cannot be imported', () => {
  function overstated() {
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(300_000) }));

    bytes.writeUInt32LE(LIMITS.inflatedFileBytes + 1, bytes.indexOf('PK\x01\x02') + 24);

    return bytes;
  }

  const CASES = [
    ['only blank lines', '\ufeff \r\n\r\n', 'file_empty'],
    ['only separators', ';;;\n;;;\n', 'file_empty'],
    ['only a header', 'Pettorale;Nome\n', 'no_participants'],
    ['a PDF', '%PDF-1.7\n1 0 obj, 2\n', 'not_a_start_list'],
    ['a photo', Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'), 'not_a_start_list'],
    ['a course', '<?xml version="1.0"?>\n<gpx><name>Su, giù</name></gpx>', 'not_a_start_list'],
    ['a letter', 'Buongiorno\nin allegato gli iscritti\n', 'not_a_start_list'],
    ['a Word document', zipSync({ 'word/document.xml': new Uint8Array(9) }), 'not_a_start_list'],
    ['an xls', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'old_workbook'],
    ['half a workbook', sampleList('itra-template.xlsx').subarray(0, 4000), 'file_damaged'],
    ['text cut inside quotes', '"Bib","Name"\n"1","Ada"\n"2","Ug', 'file_damaged'],
    ['text cut in mid-row', 'Bib,Name,Sex\n1,Ada Neri,F\n2,Ug', 'file_damaged'],
    ['quotes that swallow rows', 'Bib,Name\n1,"Ada" Neri\n2,Ugo\n3,"Eva"\n', 'broken_quotes'],
    ['a workbook that inflates too far', overstated(), 'file_too_heavy'],
    ['one row too many', `Bib,Name\n${'1,A\n'.repeat(LIMITS.fileRows + 1)}`, 'too_many_rows'],
    ['another kind of table', 'Articolo;Prezzo\nGarze;2,50\n', 'columns_missing'],
  ];

  for (const [what, content, code] of CASES)
    it(`names the cause: ${what}`, () => assert.rejects(readList(content), { code }));
});
