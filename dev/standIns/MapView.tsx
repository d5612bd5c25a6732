import { useId, useState, type MouseEvent, type ReactElement } from 'react';
import type { MapViewProps } from '@/device/adapters';
import { useTheme } from '@/theme/useTheme';
import { readState } from './deviceState';

const degreesPerPixel = 0.00002;

const palettes = {
  light: {
    land: '#e8edf3',
    building: '#dbe2eb',
    street: '#ffffff',
    highway: '#fde9c4',
    park: '#c9e7d2',
    water: '#b9d9f5',
    pin: '#c2410c',
  },
  dark: {
    land: '#182336',
    building: '#1f2c42',
    street: '#2f3e56',
    highway: '#4a5b75',
    park: '#173c3a',
    water: '#15345a',
    pin: '#f97316',
  },
};

/** A drawn town that needs no tiles, centered on the initial pin or the current location. */
export function MapView({ pin, accessibilityLabel, onPinChange }: MapViewProps): ReactElement {
  const palette = palettes[useTheme().colorScheme];
  const patternId = useId();
  const [initialCenter] = useState(() => pin ?? readState('currentLocation'));
  const center = onPinChange ? initialCenter : (pin ?? initialCenter);

  function movePin(event: MouseEvent<SVGSVGElement>): void {
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: center.lat - (event.clientY - top - height / 2) * degreesPerPixel,
      lng: center.lng + (event.clientX - left - width / 2) * degreesPerPixel,
    });
  }

  return (
    <svg
      role="img"
      aria-label={accessibilityLabel}
      onClick={movePin}
      style={{ position: 'absolute', width: '100%', height: '100%', background: palette.land }}
    >
      <pattern id={patternId} width="132" height="96" patternUnits="userSpaceOnUse">
        <path
          d="M10 10h20v14H10zM35 10h27v22H35zM10 29h20v9H10zM82 10h40v12H82zM82 27h17v11H82zM10 58h30v28H10zM45 58h17v12H45zM82 58h16v28H82zM103 66h19v20h-19z"
          fill={palette.building}
        />
        <path d="M0 0H132V96H0z" fill="none" stroke={palette.street} strokeWidth="8" />
        <path d="M72 0V96M0 48H132" stroke={palette.street} strokeWidth="4" />
      </pattern>
      <svg x="50%" y="50%" overflow="visible">
        <g transform="rotate(-14)" fill="none">
          <rect x="-700" y="-700" width="1400" height="1400" fill={`url(#${patternId})`} />
          <path d="M-128-92h124v40h-124zM4 196h124v88H4zM76-284h52v88H76z" fill={palette.park} />
          <path
            d="M330-700C40-380 230-160 150 20S260 380 60 700"
            stroke={palette.water}
            strokeWidth="38"
          />
          <path d="M-700 48H700M-132-700V700" stroke={palette.highway} strokeWidth="11" />
        </g>
        {pin && (
          <g
            transform={`translate(${(pin.lng - center.lng) / degreesPerPixel} ${(center.lat - pin.lat) / degreesPerPixel})`}
          >
            <ellipse rx="16" ry="7" fill={palette.pin} opacity="0.25" />
            <path d="M0 0C-6-8-14-15-14-25a14 14 0 0 1 28 0C14-15 6-8 0 0z" fill={palette.pin} />
            <circle cy="-25" r="5" fill="#ffffff" />
          </g>
        )}
      </svg>
    </svg>
  );
}
