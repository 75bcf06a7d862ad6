/** The tags that the start list gives four of its runners, by bib. */
export const WRISTBANDS = {
  58: '04A66F6BFF40DB',
  377: '04F4185BDB70F6',
  902: '047301F730BA18',
  1284: '04D23173949032',
};

export const UNKNOWN_TAG = '04DEADBEEF0001';
