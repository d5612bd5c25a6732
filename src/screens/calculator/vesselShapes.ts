import type { MixMode } from './mix.model';

/** SVG path data and coordinates within `VIEW_BOX`. */
interface VesselShape {
  body: string;
  fitting: string;
  accentFitting: string;
  /** The bottle's dip tube or the bucket's handle. */
  wire: string;
  highlight: string;
  graduations: string;
  /** Each is a center x, a center y and a radius. */
  bubbles: [number, number, number][];
  fillY: number;
  bottomY: number;
}

export const VIEW_BOX = { width: 146, height: 220 };

export const VESSEL_SHAPES: Record<MixMode, VesselShape> = {
  fillBottle: {
    body: 'M61 56H85V62C85 82 120 84 120 114V202Q120 216 106 216H40Q26 216 26 202V114C26 84 61 82 61 62Z',
    fitting:
      'M36 6H88C101 6 111 14 115 26Q116 31 111 31H94Q85 31 85 41H61V36Q61 27 51 27H36ZM60 43H86Q89 43 89 46V55Q89 58 86 58H60Q57 58 57 55V46Q57 43 60 43Z',
    accentFitting:
      'M25 8H34V25H25Q22 25 22 22V11Q22 8 25 8ZM46 26H57C56 43 48 55 37 62Q32 64 33 59C41 50 46 40 46 26Z',
    wire: 'M73 58V170Q73 196 62 207',
    highlight: 'M38 118V176',
    graduations: 'M104 130H120M110 144H120M104 158H120M110 173H120M104 187H120',
    bubbles: [
      [56, 128, 3],
      [88, 118, 2],
      [92, 152, 3.5],
      [52, 160, 2],
    ],
    fillY: 101,
    bottomY: 215,
  },
  addToWater: {
    body: 'M14 88H132L120 204Q119 216 107 216H39Q27 216 26 204Z',
    fitting: 'M12 78H134Q139 78 139 83V86Q139 91 134 91H12Q7 91 7 86V83Q7 78 12 78Z',
    accentFitting: 'M58 21H88Q94 21 94 27T88 33H58Q52 33 52 27T58 21Z',
    wire: 'M15 80C15 44 38 27 58 27H88C108 27 131 44 131 80',
    highlight: 'M30 118L36 176',
    graduations: 'M111 133H132M116 147H132M108 160H132M113 174H132M105 188H132',
    bubbles: [
      [54, 128, 4],
      [76, 120, 2],
      [88, 150, 3.5],
      [60, 164, 2.5],
    ],
    fillY: 106,
    bottomY: 215,
  },
};
