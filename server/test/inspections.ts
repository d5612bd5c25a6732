export const scratchMark = { x: 50, y: 200, kind: 'scratch', note: 'Below the handle' };

export const signedInspection = {
  marks: [scratchMark],
  notes: 'Half a tank',
  signerName: 'Dana Reyes',
  signature: [
    [
      { x: 40, y: 200 },
      { x: 120, y: 80 },
      { x: 300, y: 220 },
    ],
  ],
};
