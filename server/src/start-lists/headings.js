import { fold } from '@staffetta/domain/search-text';

/** `N° Pett.` and `npett` are one heading. What stands in brackets, such as `(M/F)`, is an aside. */
export const keyOf = (heading) =>
  fold(heading.slice(0, 200).replace(/\(.*?\)|\[.*?\]|º/g, '')).replace(/[^a-z0-9]/g, '');

const NUMBER = '(?:n|no|nr|num|nro|numero|number|nummer)';
const OF = '(?:di|de|del|dell|du|of)?';
const WHO =
  '(?:atleta|athlete|runner|rider|racer|participante?|partecipante|concorrente|iscritto|corridore|competitor|entrant|' +
  'coureur|concurrent|teilnehmer(?:in)?|athlet(?:in)?|laufer(?:in)?|corredora?)';
const BORN = '(?:nascita|nasc|nas|naissance|naiss|nais|nacimiento|nacim|nac|birth)';
const GIVEN_OUT = `(?:assegnato|assigned|attribue|asignado|definitivo|ufficiale|${OF}(?:gara|course|carrera)|20\\d\\d)?`;
const DATE_PATTERN = /(?:gg|dd|jj|tt|mm){2}(?:aa|yy|jj){1,2}$|(?:aaaa|yyyy)mm(?:gg|dd|jj)$/;
const AND = '(?:e|and|et|und|y)?';
const BOTH_NAMES = [
  ['nome', 'cognome'],
  ['prenom', 'nom'],
  ['vorname', '(?:nach)?name'],
  ['first(?:name)?', '(?:last|lastname|surname)'],
  ['name', 'surname'],
  ['nombres?', 'apellidos?'],
].map(([given, family]) => `${given}${AND}${family}|${family}${AND}${given}`);

const whole = (pattern) => new RegExp(`^${WHO}?(?:${pattern})(?:${OF}${WHO})?$`);

/** A heading is of the first kind that it matches. Most must match whole: `Nome società` is nobody's name. */
const KINDS = Object.entries({
  bib: whole(
    `(?:${NUMBER}${OF}|race|assigned)?(?:bibs?|pettoral[ei]|pettor|pett|pet|dossards?|doss|dos|dorsale?s?|dors)${NUMBER}?${GIVEN_OUT}|` +
      `(?:race|start|st|runner)${NUMBER}|${NUMBER}${OF}gara`,
  ),
  number: whole(NUMBER),
  fullName: whole(`${BOTH_NAMES.join('|')}|fullname|nominativo|nom(?:e|bre)?completo?|vollstandigername`),
  givenName: whole('first|firstname|fname|givennames?|forenames?|prenoms?(?:usuel)?|pren|vorn(?:ame)?|nomedibattesimo'),
  familyName: whole(
    'last|lastname|lname|surname|familyname|cognome|cogn|nom(?:de)?famille|nachn(?:ame)?|familienname|zuname|' +
      'apellido(?:s|1|paterno)?|apell|(?:primer|1|1er)apellido',
  ),
  secondFamilyName: whole('apellido(?:2|materno)|(?:segundo|2|2d?o)apellido'),
  name: whole('name|nome|nom(?:denaissance|dusage)?|nombres?'),
  person: whole(WHO),
  birthDate: whole(
    `(?:data|dt|d|date|fecha|f|fec)?${OF}${BORN}|dob|ddn|birth(?:date|day)|born|nat[oa]a?il|nee?le|` +
      'geb(?:urts)?(?:datum|dat|tag)?|geboren(?:am)?',
  ),
  birthYear: whole(
    `(?:anno|annee|an|ano|year)${OF}${BORN}|birth(?:year|yr)|yob|nee?en|nat[oa]a?nel|jahrgang|jahrg|jg|jhg|geb(?:urts)?jahr`,
  ),
  age: whole('age(?:onraceday|oneventday|atrace)?|raceage|eta|anni|alter|edad'),
  year: whole('anno|annee|ano|year|jahr|classe'),
  sex: whole('(?:sex|sesso|sexe|sexo|gender|genere|genre|genero|geschlecht)(?:mf|hf|mw)?|sess|geschl|gen|mfx?|hf|mwd?'),
  sexLetter: /^(?:s|sx|g)$/,
  salutation: whole('civilite|civ|anrede|salutation|title|titre|titolo'),
  consent: /^(?:consens|(?:ac|i)?consent|privacy|einwillig)/,
  // A bare `Chip` or `Tag` is the timing transponder, which no phone reads.
  nfcUid: /nfc|^(?:tag|chip)?uid(?:tag|chip)?$|braccialett|wristband|bracelet|armband|pulsera/,
  allergies: /all?erg|^intoller/,
  pathologies:
    /pat(?:h)?olog|malatti|maladie|antecedent|erkrankung|enfermedad|disease|anamnes|^conditions?$|(?:medical|health)(?:condition|history|info|note)|note(?:mediche|sanitarie)/,
  medications:
    /farmac(?!ia)|medica(?:tion|cion|ment)|medicin|medikament|medikation|^terapi|^traitements?(?:encours)?$|^(?:drugs|meds)$/,
});

const FOLLOW_UP =
  /^(?:sesi|ifyes|ifso|sioui|wennja|fallsja|encasoafirmativo|(?:please|e)?specifi|precis[ei])|^(?:qual[ei]|which|les?quel(?:le)?s?|welche|cual(?:es)?|dettagli|details?|detalles?)$/;

export const isFollowUp = (heading) => FOLLOW_UP.test(keyOf(heading));

const VAGUE = ['number', 'name', 'person', 'year', 'sexLetter'];

const kindOfKey = (key) => KINDS.find(([, pattern]) => pattern.test(key))?.[0];

/** `Pettorale / Startnummer` and `Name (last)` are of the kind of their most exact part. */
export function kindOf(heading) {
  const kinds = [heading, ...heading.split(/[/|\n()]/, 4)].map((part) =>
    kindOfKey(keyOf(part).replace(DATE_PATTERN, '')),
  );

  if (heading === '#') return 'number';
  if (kinds[0] && kinds[0] !== 'name') return kinds[0];

  return kinds.find((kind) => kind && !VAGUE.includes(kind)) ?? kinds.slice(0, 2).find((kind) => kind === 'name');
}
