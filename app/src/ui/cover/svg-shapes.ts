/** Builders of SVG path data. Each returns closed subpaths that can be joined. */

export function createCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function createRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** A semicircle centred on (`x`, `y`), extended downwards by `legHeight`. */
export function createArch(
  x: number,
  y: number,
  radius: number,
  legHeight = 0,
): string {
  const arc = `a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
  return `M${x - radius} ${y}${arc}v${legHeight}h${-2 * radius}z`;
}

/** An isosceles triangle whose apex is (`x`, `y`). */
export function createTriangle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}l${width / 2} ${height}h${-width}z`;
}

export function createDiamond(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): string {
  return `M${x} ${y - radiusY}L${x + radiusX} ${y}L${x} ${y + radiusY}L${x - radiusX} ${y}z`;
}

/** A four-pointed star with concave sides. */
export function createStar(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}z`;
}

/** A leaf that starts at (`x`, `y`) and points `degrees` clockwise from up. */
export function createLeaf(
  x: number,
  y: number,
  length: number,
  degrees: number,
  widthRatio = 0.36,
): string {
  const radians = (degrees * Math.PI) / 180;
  const formatPoint = (along: number, across: number): string => {
    const dx = along * Math.sin(radians) + across * Math.cos(radians);
    const dy = across * Math.sin(radians) - along * Math.cos(radians);
    return `${(x + dx * length).toFixed(1)} ${(y + dy * length).toFixed(1)}`;
  };
  return `M${x} ${y}Q${formatPoint(0.55, -widthRatio)} ${formatPoint(1, 0)}Q${formatPoint(0.55, widthRatio)} ${x} ${y}z`;
}

export function repeatShape(
  values: readonly number[],
  createShape: (value: number) => string,
): string {
  return values.map((value) => createShape(value)).join('');
}
