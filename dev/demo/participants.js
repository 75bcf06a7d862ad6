import { createHash } from 'node:crypto';

const STARTERS = 1480;

const names = (list) => list.trim().split(/,\s*/);

const ITALIAN = {
  F: names(`Alessia, Alice, Arianna, Barbara, Beatrice, Camilla, Carlotta, Claudia, Cristina, Daniela, Elisa, Federica,
    Francesca, Giorgia, Ilaria, Irene, Laura, Lucia, Martina, Michela, Monica, Roberta, Serena, Silvia, Valentina`),
  M: names(`Alberto, Alessandro, Andrea, Antonio, Carlo, Claudio, Cristian, Daniele, Diego, Emanuele, Enrico, Fabio,
    Federico, Filippo, Francesco, Gabriele, Giacomo, Gianluca, Giorgio, Giovanni, Ivan, Lorenzo, Massimo, Matteo,
    Mattia, Maurizio, Michele, Nicola, Pier Paolo, Pietro, Riccardo, Roberto, Simone, Stefano, Tommaso`),
  family: names(`Alverà, Amato, Barbieri, Basso, Battisti, Benedetti, Bernardi, Bianchi, Bortolin, Bruno, Caruso,
    Casagrande, Cattaneo, Colombo, Coppola, Costa, D’Angelo, Da Col, Dal Farra, De Luca, De Martin, Dibona, Donati,
    Esposito, Fabbri, Farina, Favaro, Ferrari, Fontana, Furlan, Gatti, Gentile, Ghedina, Giordano, Grassi, Greco,
    Leone, Lombardi, Lorenzi, Mancini, Marchetti, Mariani, Marino, Martinelli, Menardi, Messina, Monti, Orlando,
    Parisi, Pavan, Pellegrini, Piras, Pozzi, Ricci, Rinaldi, Rizzo, Romano, Rossi, Sanna, Santoro, Sartori, Serra,
    Testa, Tonon, Trevisan, Valentini, Vianello, Villa, Vitale, Zanella, Zanetti, Zanon`),
};

const VISITORS = [
  {
    F: names('Birgit, Franziska, Johanna, Katharina, Lena, Magdalena, Sabine, Verena'),
    M: names('Andreas, Florian, Hannes, Jörg, Lukas, Markus, Matthias, Stefan, Tobias'),
    family: names(
      'Bauer, Egger, Gruber, Hofer, Kofler, Mair, Moser, Müller, Pichler, Schäfer, Steiner, Unterholzner, Weiß',
    ),
  },
  {
    F: names('Amélie, Camille, Chloé, Hélène, Manon, Mathilde'),
    M: names('Antoine, Benoît, Jean-Luc, Julien, Loïc, Rémi, Sébastien, Thibaut'),
    family: names('Blanc, Chevalier, Dubois, Faure, Girard, Lefèvre, Mercier, Moreau, Perrin, Roux'),
  },
  {
    F: names('Charlotte, Emily, Fiona, Hannah, Megan, Siobhán'),
    M: names('Callum, Daniel, Ewan, James, Oliver, Patrick, Rhys, Tom'),
    family: names('Bennett, Clarke, Davies, Fraser, Hughes, MacLeod, O’Brien, Taylor, Walker, Wright'),
  },
  {
    F: names('Maja, Nataša, Nina, Petra, Špela, Urška'),
    M: names('Aleš, Blaž, Gregor, Luka, Matej, Nejc, Rok, Žiga'),
    family: names('Golob, Horvat, Kos, Kovačič, Krajnc, Mlakar, Novak, Potočnik, Vidmar, Zupan'),
  },
];

const history = (declared) => ({ allergies: [], pathologies: [], medications: [], ...declared });

const HISTORIES = [
  {},
  { allergies: ['Penicillina'] },
  { allergies: ['FANS (orticaria)'] },
  { allergies: ['Veleno di imenotteri'], medications: ['Adrenalina autoiniettore 300 mcg, nello zaino'] },
  { allergies: ['Graminacee'], pathologies: ['Asma da sforzo'], medications: ['Salbutamolo al bisogno'] },
  { pathologies: ['Diabete di tipo 1'], medications: ['Insulina lispro in microinfusore'] },
  { pathologies: ['Ipotiroidismo'], medications: ['Levotiroxina 75 mcg'] },
].map(history);

/** Runners worth knowing by bib when trying the app. */
const FEATURED = {
  1: { name: 'Niccolò Dell’Orto', sex: 'M', age: 39 },
  58: { name: 'Sara D’Amico', sex: 'F', age: 34, history: undefined },
  377: { name: 'Élodie Marchand', sex: 'F', age: 41, history: HISTORIES[2] },
  640: { history: HISTORIES[4] },
  902: { name: 'Jonas Huber', sex: 'M', age: 52, history: HISTORIES[0] },
  1033: { history: HISTORIES[3] },
  1190: { history: HISTORIES[5] },
  1284: {
    name: 'Marco Bellini',
    sex: 'M',
    age: 47,
    history: {
      allergies: ['Amoxicillina', 'Lattice'],
      pathologies: ['Ipertensione arteriosa'],
      medications: ['Ramipril 2,5 mg'],
    },
  },
  1351: { name: 'Renato Fumagalli', sex: 'M', age: 61 },
};

function runner(bib, year) {
  // The dice come from the bib, so that a bib is the same person in every developer's database.
  const dice = createHash('sha256').update(bib).digest();
  const pick = (list, die) => list[dice[die] % list.length];

  const sex = dice[0] < 70 ? 'F' : 'M';
  const origin = dice[1] < 205 ? ITALIAN : pick(VISITORS, 2);
  const { age, ...details } = {
    name: `${pick(origin[sex], 3)} ${pick(origin.family, 4)}`,
    sex,
    age: 21 + (dice[5] % 23) + (dice[6] % 23),
    nfcUid: dice[7] < 237 || bib in FEATURED ? `04${dice.toString('hex', 16, 22).toUpperCase()}` : undefined,
    history: dice[8] < 40 ? pick(HISTORIES, 9) : undefined,
    ...FEATURED[bib],
  };

  return { bib, birthYear: year - age, ...details };
}

export const startList = (year) => Array.from({ length: STARTERS }, (_, index) => runner(String(index + 1), year));

export const featuredRunners = (year) => Object.keys(FEATURED).map((bib) => runner(bib, year));
