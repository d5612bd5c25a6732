import { createRequire } from 'node:module';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

function resolveFontFile(packageName: string, family: string, weight = '400Regular'): string {
  return resolvePackageFile(`@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`);
}

/** PDFKit's built-in fonts cover Windows-1252 only. Inter adds extended Latin, Greek and Cyrillic. */
export const BASE_FONT_FILES = {
  regular: resolveFontFile('inter', 'Inter'),
  semiBold: resolveFontFile('inter', 'Inter', '600SemiBold'),
};

export type BaseFont = keyof typeof BASE_FONT_FILES;

/** The fonts for the characters that Inter lacks. */
const FALLBACK_FONTS = [
  {
    pattern: /[\p{Script=Han}\p{Script=Bopomofo}\u3000-\u30FF\uFF00-\uFFEF]/u,
    file: resolveFontFile('noto-sans-sc', 'NotoSansSC'),
  },
  { pattern: /\p{Script=Hangul}/u, file: resolveFontFile('nanum-gothic', 'NanumGothic') },
  {
    pattern: /[\p{Script=Arabic}\u0600-\u06FF]/u,
    file: resolveFontFile('noto-sans-arabic', 'NotoSansArabic'),
  },
  { pattern: /\p{Script=Hebrew}/u, file: resolveFontFile('noto-sans-hebrew', 'NotoSansHebrew') },
  { pattern: /\p{Script=Thai}/u, file: resolveFontFile('noto-sans-thai', 'NotoSansThai') },
  {
    pattern: /[\u0900-\u097F]/u,
    file: resolveFontFile('noto-sans-devanagari', 'NotoSansDevanagari'),
  },
  {
    pattern: /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u,
    file: resolveFontFile('noto-emoji', 'NotoEmoji'),
  },
];

/** Returns the file of the first fallback font that `text` needs, or undefined if it needs none. */
export function findFallbackFont(text: string): string | undefined {
  return FALLBACK_FONTS.find(({ pattern }) => pattern.test(text))?.file;
}
