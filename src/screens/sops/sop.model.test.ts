import { buildSop } from '@test/records';
import { copySop, groupSops, listNewPhotoKeys } from './sop.model';

function buildSopWithPhotos(photoKeys: (string | null)[]) {
  return buildSop({
    steps: photoKeys.map((photoKey) => ({ id: 'saved-id', text: 'Foam', photoKey, minutes: 5 })),
  });
}

describe('groupSops', () => {
  it('sorts by category, ignoring case, then by title, with uncategorized SOPs last', () => {
    const sops = [
      buildSop({ title: 'Closing', category: '' }),
      buildSop({ title: 'Seats', category: 'Interior' }),
      buildSop({ title: 'Wheels', category: 'exterior' }),
      buildSop({ title: 'Engine', category: 'Exterior' }),
    ];

    const titles = groupSops(sops).map((entry) =>
      'title' in entry ? entry.title : `[${entry.sectionTitle}]`,
    );

    expect(titles).toEqual([
      '[Exterior]',
      'Engine',
      'Wheels',
      '[Interior]',
      'Seats',
      '[No category]',
      'Closing',
    ]);
  });
});

describe('copySop', () => {
  it('gives the steps new ids and keeps their photos', () => {
    expect(copySop(buildSopWithPhotos(['photo']), () => 'new-id')).toEqual({
      title: 'Wash (copy)',
      category: 'Exterior',
      steps: [{ id: 'new-id', text: 'Foam', photoKey: 'photo', minutes: 5 }],
    });
  });
});

describe('listNewPhotoKeys', () => {
  it('lists only the photos that the saved SOP lacks', () => {
    const edited = buildSopWithPhotos(['new', null, 'saved']);

    expect(listNewPhotoKeys(edited, buildSopWithPhotos(['saved']))).toEqual(['new']);
  });
});
