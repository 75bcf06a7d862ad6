export const rosterSearch = {
  prompt: 'Name or bib',
  start: 'Search the start list',
  startHint: 'Type part of a name, or a bib such as 377 or F12. It works offline too.',
  noRoster: 'No start list',
  noRosterHint: 'This phone has no participants for this event yet.',
  more: 'There are more. Keep typing to narrow the list.',
  unlisted: 'Use bib {{bib}}',
  unlistedHint: 'It is not on this phone’s start list',
};
