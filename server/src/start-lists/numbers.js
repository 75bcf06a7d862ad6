/** A whole number without what a spreadsheet's format did to it: `1984.0`, `1.984`, `1,984E+03`. Other text stays. */
export function plainNumber(cell) {
  if (/^[\d/-]*$/.test(cell)) return cell;

  const text = cell.normalize('NFKC');

  if (/^\d(?:[.,]\d+e\+?|e\+)\d\d?$/i.test(text)) return String(Number(text.replace(',', '.')));

  return text.replace(/^([1-9]\d{0,2})[.,'’\s](\d{3})(?=[.,]00?$|$)/, '$1$2').replace(/^(\d+)[.,]0+$/, '$1');
}
