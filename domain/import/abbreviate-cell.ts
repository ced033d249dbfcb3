/** One line of at most `maximumLength` characters, then an ellipsis if `cell` has more. */
export function abbreviateCell(cell: string, maximumLength: number): string {
  const characters = [...cell.replace(/\s+/g, ' ')];
  const text = characters.slice(0, maximumLength).join('');
  return characters.length > maximumLength ? `${text}…` : text;
}
