/** Phone keyboards capitalize words and curl quotes by themselves, so neither counts. */
function normalizeName(name: string): string {
  return name
    .normalize()
    .trim()
    .toLowerCase()
    .replace(/[‘’“”"]/g, "'");
}

export function matchesShopName(typedName: string, shopName: string): boolean {
  return normalizeName(typedName) === normalizeName(shopName);
}
