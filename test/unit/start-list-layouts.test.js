import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readList } from '../support/start-lists.js';
import { workbook } from '../support/workbook.js';

/** The values that one column gives for `field`. */
async function readColumn(heading, cells, field) {
  const lines = [`Bib\tName\t${heading}`, ...cells.map((cell, index) => `${index + 1}\tAda\t${cell}`)];

  return (await readList(lines.join('\n'))).participants.map((participant) => participant[field]);
}

describe('headings', () => {
  const LAYOUTS = [
    '#,Runner Name,Gender,Age Group,Birth Yr\n7,Ada Neri,F,40-44,1984',
    'Clt;Dos.;Nom de naissance;Prénom;Né en;Sx\n1;7;Neri;Ada;1984;F',
    'Nome e cognome del partecipante,Numero di pettorale assegnato,Data di nascita gg/mm/aaaa,Sesso\nAda Neri,7,03/04/1984,Femmina',
    'N° Pett.;Cogn.;Nome;S;Anno\n7;Neri;Ada;F;84',
    'N.;Nome società;Cognome e nome;Luogo di nascita;Nato/a il;Sesso (M/F);Pettorale\n1;ASD;Ada Neri;Roma;3-4-84;F;7',
    'Num.;Atleta;Anno iscrizione;Età;M/F\n7;Ada Neri;2026;43 anni;F',
    'N°;Civilité;Nom;Prénom usuel;Né(e) en;Dossard course\n1;Mme;Neri;Ada;1984;7',
    'Startnr;Anrede;Name;Vorn.;Geb.\n7;Frau;Neri;Ada;1984',
    'N.;Pettorale 2027;Titolo;Atleta;Anno;Età;Sesso\n1;7;Dott.;Ada Neri;2026;43;F',
    'sep=;\nSt.-Nr.;Name;Vorname;Jg.;m/w;Verein\n7;Neri;Ada;1984;w;LG Süd',
    'Startnummer|Nachname|Vorname|Geb.-Datum|Geschlecht\n7|Neri|Ada|03.04.1984|weiblich',
    'Nº Dorsal,Nombre,Apellidos,F. Nac.,Género\n7,Ada,Neri,3 de abril de 1984,Mujer',
    'N° de dossard;Nom / Prénom;Né(e) le;H/F\n7;Ada Neri;3 avr. 84;F',
    'Pettorale / Startnummer;Cognome / Nachname;Nome / Vorname;Anno nascita / Jahrgang;Sesso / Geschlecht\n7;Neri;Ada;1984;F',
    'Race No,Name (last),Name (first),Emergency contact name,Date of Birth (DD/MM/YYYY),Sex\n7.0,Neri,Ada,Ugo,03/04/1984,f',
    'Race name,participant_first_name,participant_last_name,bib_number,year_of_birth,gender\nUltra,Ada,Neri,7,1984,F',
    'Iscritti, aggiornati al 3 maggio, ore 12\n\n;Pettorale;"Nome\natleta";Cognome atleta;Data nasc.;Genere\n;7;Ada;Neri;30775;Donna',
  ];

  for (const text of LAYOUTS) {
    it(`are matched in ${text.split('\n')[0]}`, async () => {
      assert.deepEqual((await readList(text)).participants, [
        { bib: '7', name: 'Ada Neri', birthYear: 1984, sex: 'F' },
      ]);
    });
  }

  it('give both Spanish family names', async () => {
    for (const both of [
      'Primer apellido;Segundo apellido',
      'Apellido paterno;Apellido materno',
      'Apellido 1º;2do apellido',
    ])
      assert.equal((await readList(`Dorsal;${both};Nombre\n7;Ruiz;Gil;Ana`)).first.name, 'Ana Ruiz Gil');
  });

  it('are followed when a later group has them in another order', async () => {
    const { participants, skipped } = await readList(
      'Bib,Name,Age\n1,Ada,30\nWomen,,\nName,Age,Bib\nEva,40,2\nTotal,70,\n',
    );

    assert.deepEqual(
      participants.map(({ bib, name, birthYear }) => [bib, name, birthYear]),
      [
        ['1', 'Ada', 1997],
        ['2', 'Eva', 1987],
      ],
    );
    assert.deepEqual(skipped, []);
  });

  it('leave a timing chip and a medical certificate alone, and gather every column of allergies', async () => {
    const text = 'Bib,Name,Chip,Medical certificate,Food allergies,Drug allergies\n1,Ada,12345678,yes,Nuts,Aspirin';
    const [{ nfcUid, history }] = (await readList(text)).participants;

    assert.deepEqual([nfcUid, history], [undefined, { allergies: ['Nuts', 'Aspirin'] }]);
  });

  it('can be chosen when they are unknown', async () => {
    const text = 'Stevnet 2027\nStartnumer;Navn;Klubb\n7;Ada Neri;IL\n';
    const { code, extra } = await readList(text).catch((error) => error);

    assert.deepEqual([code, extra.layout.headings], ['columns_missing', ['Startnumer', 'Navn', 'Klubb']]);
    assert.equal((await readList(text, { columns: { bib: [0], name: [1] } })).created, 1);
  });

  it('are not made of a first participant, whose history would show', async () => {
    const text = '7;Ada Neri;Allergia al lattice\n8;Ugo Neri;\n';
    const { extra } = await readList(text).catch((error) => error);

    assert.deepEqual(extra.layout.headings, ['', '', '']);
    assert.equal((await readList(text, { columns: { bib: [0], name: [1], allergies: [2] } })).created, 2);
  });

  it('of a history cannot be given to a field that everyone sees', () =>
    assert.rejects(readList('Bib,Name,Allergies\n1,Ada,Nuts', { columns: { name: [1, 2] } }), {
      code: 'history_column',
    }));
});

describe('cells', () => {
  it('give the year of a date in any spelling', async () => {
    const dates = [
      '3/4/84',
      '1984-04-03T00:00:00Z',
      '4/3/84 12:00 AM',
      'Apr 3, 1984',
      '03-apr-84',
      '19840403',
      '03041984',
    ];
    const years = ['1984.0', '1.984', '1,984E+03', '１９８４', "'84", '30775', '19041984'];

    assert.deepEqual(new Set(await readColumn('DOB', [...dates, ...years], 'birthYear')), new Set([1984]));
    assert.deepEqual(await readColumn('DOB', ['84-04-03', '04-02-29'], 'birthYear'), [1984, 2004]);
  });

  it('give no year for a placeholder or an age group', async () => {
    assert.deepEqual(
      await readColumn('DOB', ['01/01/1900', '00/00/0000', '12-mar', '2031'], 'birthYear'),
      Array(4).fill(null),
    );
    assert.deepEqual(await readColumn('Age', ['0', '40-44', '40-44 anni', 'M40'], 'birthYear'), Array(4).fill(null));
  });

  it('read a letter for a sex by the others in its column', async () => {
    const CASES = {
      'H M': ['M', 'F'],
      'H F': ['M', 'F'],
      'U D': ['M', 'F'],
      'm w d': ['M', 'F', 'X'],
      'M M': [null, null],
      'M Femenino': ['M', 'F'],
      'M F U': ['M', 'F', null],
    };

    for (const [cells, sexes] of Object.entries(CASES))
      assert.deepEqual(await readColumn('Sexo', cells.split(' '), 'sex'), sexes);
    assert.deepEqual(await readColumn('Category', ['M', 'F40'], 'sex'), [null, null]);
  });

  it('read M as mujer when the men came in an earlier group', async () => {
    const { participants } = await readList('Dorsal;Nombre;Sexo\n1;Juan;H\nDorsal;Nombre;Sexo\n2;Ana;M\n');

    assert.deepEqual(
      participants.map(({ sex }) => sex),
      ['M', 'F'],
    );
  });

  it('give the sex of a form of address', async () => {
    assert.deepEqual(await readColumn('Civilité', ['M.', 'Mme', 'Mlle', 'Dr'], 'sex'), ['M', 'F', 'F', null]);
  });

  it("keep a bib's zeros and letters", async () => {
    const { participants } = await readList('Bib;Name\n="007";Ada\n\'008;Eva\nF12;Ida\n1.207;Ugo\n');

    assert.deepEqual(
      participants.map(({ bib }) => bib),
      ['007', '008', 'F12', '1207'],
    );
  });

  it('that cannot be read are reported, and cost nobody their place', async () => {
    const { created, unread } = await readList('Bib;Name;Born;Sex;NFC\n1;Ada;ieri;SF40;4.12346E+12\n');

    assert.deepEqual([created, unread], [1, [{ row: 2, fields: ['birthYear', 'sex', 'nfcUid'] }]]);
  });
});

describe('histories', () => {
  const historiesIn = async (text) => (await readList(text)).participants.map(({ history }) => history);

  it('take the answer to "If yes, which?" from the next column', async () => {
    const text =
      'Pett;Nome;Allergie;Se sì, a quali farmaci?;Patologie;Specificare;Navetta;Se sì, da dove?\n1;Ada;Sì;FANS;;Asma;Sì;Aosta';

    assert.deepEqual(await historiesIn(text), [{ allergies: ['Sì', 'FANS'], pathologies: ['Asma'] }]);
    await assert.rejects(readList(text, { columns: { name: [5] } }), { code: 'history_column' });
  });

  it('make no allergy of "none"', async () => {
    const nones = ['No', 'Nessuna', 'RAS', 'keine', 'Ninguna.', 'N/A', '-'];

    assert.deepEqual(await readColumn('Allergies', [...nones, 'No latex'], 'history'), [
      ...nones.map(() => ({ allergies: [] })),
      { allergies: ['No latex'] },
    ]);
  });

  it('never read "unknown" as nothing declared', async () => {
    assert.deepEqual(await historiesIn('Pett;Nome;Allergie;Farmaci\n1;Ada;#N/D;#N/D\n2;Ugo;?;Insulina\n'), [
      undefined,
      { medications: ['Insulina'] },
    ]);
  });

  const withCell = (xml) => {
    const parts = unzipSync(
      workbook({ Iscritti: ['Pett;Nome;Allergie;Farmaci'.split(';'), [1, 'Ada', 0, 'Insulina']] }),
    );
    const sheet = 'xl/worksheets/sheet0.xml';

    return zipSync({ ...parts, [sheet]: strToU8(strFromU8(parts[sheet]).replace('<c r="C2"><v>0</v></c>', xml)) });
  };

  it('are not collected where a lookup failed, and the cell is named', async () => {
    const lookup = '<f>VLOOKUP(A2,Schede!A:B,2,0)</f>';

    for (const [content, text] of [
      ['Pett;Nome;Allergie;Farmaci\n1;Ada;#N/D;Insulina\n', '#N/D'],
      ['Pett;Nome;Allergie;Farmaci\n1;Ada;Err:502;Insulina\n', 'Err:502'],
      [withCell(`<c r="C2" t="e">${lookup}<v>#N/A</v></c>`), '#N/A'],
      [withCell('<c t="e" r="C2"><v>#REF!</v></c>'), '#REF!'],
      [withCell(`<c r="C2">${lookup}<v></v></c>`), '#N/A'],
      [withCell(`<c r="C2" t="str">${lookup}</c>`), '#N/A'],
    ]) {
      const { participants, unread } = await readList(content);

      assert.deepEqual(participants[0].history, { medications: ['Insulina'] });
      assert.deepEqual(unread, [
        { row: 2, fields: ['allergies'], failedCells: [{ field: 'allergies', column: 2, text }] },
      ]);
    }

    assert.deepEqual(await historiesIn(withCell(`<c r="C2" t="str">${lookup}<v></v></c>`)), [
      { allergies: [], medications: ['Insulina'] },
    ]);
  });

  it('are not made of a consent', async () => {
    assert.deepEqual(await historiesIn('Pett;Nome;Consenso al trattamento delle patologie\n1;Ada;Sì'), [undefined]);
  });

  it('are not shifted into the next list by a comma in a name', async () => {
    const { skipped } = await readList('Bib,Name,Sex,Allergies,Medications\n1,Neri, Ada,F,Penicillin,\n2,Ugo,M,,\n');

    assert.deepEqual(skipped, [{ row: 2, code: 'cells_shifted' }]);
  });
});

describe('rows', () => {
  it('without a given name go under the family name, and one without a bib holds up none after it', async () => {
    const { participants, skipped } = await readList('Pettorale;Cognome;Nome\n1;Neri;\n;Riva;Ugo\n3;Conti;Eva\n');

    assert.deepEqual(
      participants.map(({ name }) => name),
      ['Neri', 'Eva Conti'],
    );
    assert.deepEqual(skipped, [{ row: 3, code: 'bib_missing' }]);
  });

  it('are skipped with their number in the spreadsheet and their cause', async () => {
    const rows = [
      'f1,Ada,9B3E71C4',
      '',
      'F1,Eva,',
      '2,Ida,9b:3e:71:c4',
      '3,,',
      '4,Neri,Ugo,04A1B2C3',
      `5,${'a'.repeat(201)},`,
      '#RIF!,Lia,',
    ];

    assert.deepEqual((await readList(`Bib,Name,NFC\n${rows.join('\n')}\n`)).skipped, [
      { row: 4, bib: 'F1', code: 'bib_repeated', firstRow: 2 },
      { row: 5, bib: '2', code: 'tag_repeated', firstRow: 2 },
      { row: 6, code: 'name_missing' },
      { row: 7, code: 'cells_shifted' },
      { row: 8, code: 'name_too_long' },
      { row: 9, code: 'bib_missing', failedCells: [{ field: 'bib', column: 0, text: '#RIF!' }] },
    ]);
  });
});
