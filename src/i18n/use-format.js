import { useWords } from './use-words.js';

export const useFormat = () => useWords().format;
