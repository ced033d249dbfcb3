/** Cells repeat down a column, so a slow conversion runs once per distinct text. */
export function memoize<Result>(
  convert: (text: string) => Result
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return text => {
    if (!resultsByText.has(text)) resultsByText.set(text, convert(text));
    return resultsByText.get(text) as Result;
  };
}
