import { Platform } from 'react-native';
import { createLinksAdapter } from './links';

const openURL = jest.fn();
const links = createLinksAdapter({ openURL, openSettings: jest.fn() });

beforeEach(() => openURL.mockReset());

it.each([
  ['+1 (512) 555-0142', 'tel:+15125550142'],
  ['512-555-0142 ext. 7', 'tel:5125550142'],
])('dials %s as %s', async (phone, expectedUrl) => {
  await links.openDialer(phone);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

it("opens an address in the platform's maps app", async () => {
  await links.openMaps({ address: '5th & Main #2', pin: null });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=5th%20%26%20Main%20%232',
      android: 'geo:0,0?q=5th%20%26%20Main%20%232',
    }),
  );
});

it('locates a site by its pin when it has one', async () => {
  await links.openMaps({ address: 'Main', pin: { lat: 30.5, lng: -97.5 } });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=30.5%2C-97.5&q=Main',
      android: 'geo:0,0?q=30.5%2C-97.5',
    }),
  );
});

it("writes a text message's body in the platform's syntax", async () => {
  await links.composeTextMessage('555-0142', 'Ready?');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'sms:5550142&body=Ready%3F', android: 'sms:5550142?body=Ready%3F' }),
  );
});

it('keeps an email address from adding parameters', async () => {
  await links.composeEmail('ana@shop.test?bcc=x', 'Wash & wax');

  expect(openURL).toHaveBeenCalledWith('mailto:ana@shop.test%3Fbcc%3Dx?subject=Wash%20%26%20wax');
});

it('throws when no app handles the link', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(links.openDialer('555-0142')).rejects.toThrow('Unable to open URL');
});
