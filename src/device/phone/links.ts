import { Linking, Platform } from 'react-native';
import type { LinksAdapter } from '../adapters';

type Site = Parameters<LinksAdapter['openMaps']>[0];

/** Percent-encodes every value: `URLSearchParams` writes a space as `+`, which mail apps show. */
function formatQuery(parameters: Record<string, string | null | undefined>): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Keeps `+` and the digits, and drops an extension, whose digits would change the number. */
function formatPhoneNumber(phone: string): string {
  return phone.replace(/(\d)[\s,;]*(x|ext|#).*$/i, '$1').replace(/[^\d+]/g, '');
}

function formatMapsUrl({ address, pin }: Site): string {
  const coordinates = pin && `${pin.lat},${pin.lng}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/${formatQuery({ ll: coordinates, q: address ?? coordinates })}`
    : `geo:0,0${formatQuery({ q: coordinates ?? address })}`;
}

export function createLinksAdapter(
  linking: Pick<typeof Linking, 'openURL' | 'openSettings'> = Linking,
): LinksAdapter {
  return {
    openSettings: () => linking.openSettings(),
    openMaps: (site) => linking.openURL(formatMapsUrl(site)),
    openDialer: (phone) => linking.openURL(`tel:${formatPhoneNumber(phone)}`),
    composeTextMessage(phone, body) {
      const query = formatQuery({ body });
      // Messages on iOS expects `&` before the body.
      const suffix = Platform.OS === 'ios' ? query.replace('?', '&') : query;
      return linking.openURL(`sms:${formatPhoneNumber(phone)}${suffix}`);
    },
    composeEmail(email, subject, body) {
      const recipient = encodeURIComponent(email).replace('%40', '@');
      return linking.openURL(`mailto:${recipient}${formatQuery({ subject, body })}`);
    },
  };
}
