import { LOCALE_NAMES, LOCALES } from '@staffetta/domain/words/locales';

import { Segmented } from './segmented.jsx';

const OPTIONS = LOCALES.map((value) => ({ label: LOCALE_NAMES[value], value }));

/** The language of something meant for another reader. The app's own stays as it is. */
export const LanguageChoice = (props) => <Segmented options={OPTIONS} {...props} />;
