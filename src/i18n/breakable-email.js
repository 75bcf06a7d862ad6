/** For showing only: lets a long address wrap before its @ or a dot, not in the middle of a word. */
export const breakableEmail = (email) => email?.replace(/[@.]/g, '\u200B$&');
