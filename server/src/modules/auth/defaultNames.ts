import { getDomainWithoutSuffix } from 'tldts';
import { LIMITS } from '../../domain/limits.ts';

function toTitleCase(identifier: string): string {
  const words = identifier.split(/[._-]+/).filter((word) => word !== '');
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

/** `dana.reyes+work@shine-works.example` gives "Dana Reyes". */
export function getDefaultDisplayName(email: string): string {
  return (toTitleCase(email.replace(/[+@].*/, '')) || email).slice(0, LIMITS.nameLength);
}

/** `dana@mail.shine-works.example` gives "Shine Works". */
export function getDefaultShopName(email: string): string {
  const domain = email.replace(/.*@/, '');
  return toTitleCase(getDomainWithoutSuffix(domain) ?? domain).slice(0, LIMITS.nameLength);
}
