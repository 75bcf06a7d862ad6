import { fold } from '@staffetta/domain/search-text';

/** The options whose label, subtitle or keywords hold every typed word, whatever the case and accents. */
export function filterOptions(options, query) {
  const words = fold(query).split(' ');

  return options.filter(({ keywords, label, subtitle }) => {
    const text = fold([label, subtitle, keywords].join(' '));

    return words.every((word) => text.includes(word));
  });
}
