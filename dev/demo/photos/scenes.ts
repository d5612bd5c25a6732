/** SVG drawings, 1200 by 900, that stand in for the demo shop's photos. */

export type Finish = 'dirty' | 'foamed' | 'clean';

/** Returns `count` copies of a shape at well-spread, repeatable positions from 0 to 1. */
function scatter(count: number, drawShape: (x: number, y: number, size: number) => string): string {
  return Array.from({ length: count }, (_, index) =>
    drawShape((index * 0.754877) % 1, (index * index * 0.56984) % 1, (index * 0.618034) % 1),
  ).join('');
}

function drawSparkle(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#fff"
    d="M0-30Q3-3 30 0Q3 3 0 30Q-3 3-30 0Q-3-3 0-30Z"/>`;
}

function drawCoating(finish: Finish): string {
  if (finish === 'clean') return '';
  const spots =
    finish === 'foamed'
      ? scatter(
          900,
          (x, y, size) =>
            `<circle cx="${x * 1200}" cy="${y * 900}" r="${14 + size * 30}" fill="#fff" opacity=".75"/>`,
        )
      : scatter(
          1400,
          (x, y, size) =>
            `<ellipse cx="${x * 1200}" cy="${760 - y * y * 640}" rx="${2 + size * 11}" ry="${2 + size * 5}" fill="#5c4527" opacity="${0.7 - y * 0.5}"/>`,
        );
  const film =
    finish === 'dirty' ? '<rect width="1200" height="900" fill="#8a7354" opacity=".55"/>' : '';
  return film + spots;
}

function drawWheel(x: number, y: number, radius: number, finish: Finish): string {
  const isDirty = finish === 'dirty';
  const spokes = Array.from(
    { length: 10 },
    (_, index) =>
      `<path d="M-3 0-4-70h8L3 0Z" transform="rotate(${index * 36 + (index % 2) * 14})"/>`,
  );
  const metal = isDirty ? '#75644f' : '#e2e8f0';
  return `<g transform="translate(${x} ${y}) scale(${radius / 100})">
    <circle r="100" fill="${isDirty ? '#3d362e' : '#0b0f16'}"/>
    <circle r="86" fill="none" stroke="#fff" stroke-opacity=".1" stroke-width="3"/>
    <circle r="71" fill="#161b24" stroke="${metal}" stroke-width="5"/>
    <circle r="48" fill="${isDirty ? '#4a3524' : '#566173'}"/>
    <path d="M30-44A54 54 0 0 1 54 4H36A36 36 0 0 0 20-30Z" fill="${isDirty ? '#5d3326' : '#ef4444'}"/>
    <g fill="${metal}">${spokes.join('')}<circle r="15"/></g><circle r="7" fill="#1e293b"/></g>`;
}

function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#334155"/><stop offset="1" stop-color="#94a3b8"/></linearGradient>
    <linearGradient id="shade" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".35"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></linearGradient>
    ${content}</svg>`;
}

const bodyPath =
  'M88 610V540Q92 492 170 474L352 444Q452 338 560 326H730Q840 332 960 432L1070 452Q1114 466 1114 530V600Q1110 640 1070 642H128Q88 640 88 610Z';

function drawBay(paint: string, finish: Finish): string {
  const lights = [130, 480, 830].map(
    (x) => `<rect x="${x}" y="90" width="240" height="14" rx="7" fill="#f8fafc"/>`,
  );
  const gloss = `<path d="M150 500Q600 452 1090 474L1094 486Q600 470 140 514Z" fill="#fff" opacity=".55"/>
    ${drawSparkle(300, 470, 1.2)}${drawSparkle(770, 336, 0.9)}${drawSparkle(1040, 520, 0.7)}`;
  return `<rect width="1200" height="900" fill="url(#wall)"/>${lights.join('')}
    <rect y="660" width="1200" height="240" fill="#3b4657"/><rect y="652" width="1200" height="8" fill="#f97316"/>
    <ellipse cx="600" cy="722" rx="540" ry="30" opacity=".4"/>
    <clipPath id="body"><path d="${bodyPath}"/></clipPath>
    <path d="${bodyPath}" fill="${paint}"/><path d="${bodyPath}" fill="url(#shade)"/>
    <path d="M398 446Q476 358 566 348H640V440ZM660 348H728Q810 354 892 430L660 439Z" fill="#111c2e"/>
    <path d="M392 456V620M650 450V620M890 442 840 540" fill="none" stroke="#000" stroke-opacity=".3" stroke-width="3"/>
    <path d="M586 492h44M804 486h44" stroke="#e2e8f0" stroke-width="9" stroke-linecap="round"/>
    <path d="M96 520Q120 492 196 488 176 522 96 536Z" fill="#fef9c3"/><path d="M1040 476l64 12 8 28-72-14Z" fill="#dc2626"/>
    <g clip-path="url(#body)">${drawCoating(finish)}<circle cx="284" cy="626" r="110" fill="#0b0f16"/><circle cx="922" cy="626" r="110" fill="#0b0f16"/></g>
    ${drawWheel(284, 628, 96, finish)}${drawWheel(922, 628, 96, finish)}${finish === 'clean' ? gloss : ''}`;
}

export function drawCar(paint: string, finish: Finish): string {
  return wrapSvg(drawBay(paint, finish));
}

export function drawWheelCloseUp(paint: string, finish: Finish): string {
  return wrapSvg(`<g transform="scale(3) translate(-84 -450)">${drawBay(paint, finish)}</g>`);
}

export function drawSeats(finish: Finish): string {
  const seatPath =
    'M70 250Q70 190 130 190H290Q350 190 350 250L370 590Q420 620 420 760Q420 800 380 800H40Q0 800 0 760Q0 620 50 590Z';
  const seats = [120, 660].map(
    (
      x,
    ) => `<g transform="translate(${x})"><rect x="130" y="60" width="160" height="116" rx="40" fill="#b4652f"/>
      <path d="${seatPath}" fill="#b4652f"/><path d="${seatPath}" fill="url(#shade)"/>
      <path d="M130 200V590L100 790M290 200V590L320 790M50 592H370M130 320H290M130 410H290M130 500H290" fill="none" stroke="#5b2d10" stroke-width="5"/></g>`,
  );
  const sparkles = drawSparkle(240, 260, 1.2) + drawSparkle(980, 650, 1);
  return wrapSvg(`<rect width="1200" height="900" fill="#1b2230"/>${seats.join('')}
    <rect x="560" y="560" width="80" height="340" rx="24" fill="#334155"/>
    ${finish === 'clean' ? sparkles : `<g opacity=".7">${drawCoating(finish)}</g>`}`);
}
