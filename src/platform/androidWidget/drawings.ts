import type { DoseAppearance } from '../../features/homeWidget/snapshot';
import type { Colors, HexColor } from '../../shared/theme/colors';
import { logoPaths } from '../../shared/ui/logoPaths';

// The library draws shapes from SVG strings.

const RING_RADIUS = 45;

const wrapSvg = (viewSize: number, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewSize} ${viewSize}" fill="none" ` +
  `stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;

/** SVG 1.1 has no alpha channel in a hex color. */
function getPaint(attribute: 'fill' | 'stroke', color: HexColor): string {
  const opacity = parseInt(color.slice(7) || 'FF', 16) / 255;
  return `${attribute}="${color.slice(0, 7)}" ${attribute}-opacity="${opacity.toFixed(2)}"`;
}

export function drawRing(fraction: number, colors: Colors): string {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" stroke-width="10"`;
  const circumference = 2 * Math.PI * RING_RADIUS;
  const track = `<circle ${circle} ${getPaint('stroke', colors.onGradientTrack)}/>`;
  const arc =
    `<circle ${circle} ${getPaint('stroke', colors.onGradient)} transform="rotate(-90 50 50)" ` +
    `stroke-dasharray="${circumference * fraction} ${circumference}"/>`;
  return wrapSvg(100, fraction > 0 ? track + arc : track);
}

export function drawLogo(colors: Colors): string {
  const stroke = `stroke="${colors.onGradient}" stroke-width="11"`;
  return wrapSvg(
    120,
    `<path d="${logoPaths.track}" ${stroke} stroke-opacity="0.35"/>` +
      `<path d="${logoPaths.arc}" ${stroke}/>` +
      `<path d="${logoPaths.capsule}" fill="${colors.onGradient}" fill-rule="evenodd" ` +
      'transform="rotate(-45 60 60)"/>',
  );
}

export function drawMark({ status, canLog }: DoseAppearance, colors: Colors): string {
  const drawOutline = (color: HexColor, fill: HexColor, width: number) =>
    `<circle cx="17" cy="17" r="${17 - width / 2}" stroke-width="${width}" ` +
    `${getPaint('stroke', color)} ${getPaint('fill', fill)}/>`;
  const drawGlyph = (path: string, color: HexColor, fill: HexColor) =>
    `<circle cx="17" cy="17" r="17" fill="${fill}"/>` +
    `<path d="${path}" stroke="${color}" stroke-width="2.5"/>`;
  const marks = {
    upcoming: drawOutline(colors.icon, colors.transparent, 2),
    due: drawOutline(colors.accent, colors.accentTint, 2.5),
    missed: drawOutline(colors.error, colors.transparent, 2),
    taken: drawGlyph('M10.5 17l4.2 4.2L23.7 12', colors.onMark, colors.successMark),
    skipped: drawGlyph('M11 17h12', colors.textSecondary, colors.track),
  };
  return wrapSvg(34, marks[canLog ? 'due' : status]);
}
