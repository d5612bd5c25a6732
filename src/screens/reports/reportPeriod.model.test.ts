import { createReportPeriod, getComparisonPeriod, shiftPeriod } from './reportPeriod.model';

describe('shiftPeriod', () => {
  it('goes from March to the whole of February', () => {
    expect(shiftPeriod(createReportPeriod('month', '2027-03-31'), -1)).toMatchObject({
      from: '2027-02-01',
      to: '2027-02-28',
    });
  });

  it('moves a custom range by its own length', () => {
    expect(shiftPeriod({ kind: 'custom', from: '2027-03-11', to: '2027-03-20' }, -1)).toMatchObject(
      {
        from: '2027-03-01',
        to: '2027-03-10',
      },
    );
  });
});

describe('getComparisonPeriod', () => {
  it.each([
    ['2027-03-11', '2027-02-11'],
    ['2027-03-30', '2027-02-28'],
    ['2027-05-01', '2027-02-28'],
  ])('on %s compares March with February up to %s', (today, to) => {
    const march = createReportPeriod('month', '2027-03-01');

    expect(getComparisonPeriod(march, today)).toEqual({ from: '2027-02-01', to });
  });
});
