/** Returns `text` as rows are matched by it: ignoring case, Unicode form and kind of whitespace. */
export function toMatchKey(text: string | null | undefined): string {
  return (text ?? '').normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}
