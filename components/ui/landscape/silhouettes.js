// Each function returns SVG path data for one layer. `frame` is `{ width, height, top, scale }`:
// the size of the drawing, the y of the layer's edge, and a multiplier for the height of its relief.

const SAMPLE_COUNT = 48;
const RIDGE_HEIGHTS = [0.5, 1, 0.55, 0.8, 0.2, 0.45, 0, 0.1, 0.6, 0.3, 0.9, 0.15];
const TREE_HEIGHTS = [0.8, 1.1, 0.7, 1, 1.25, 0.85, 0.6];
const DUNE_CREST_X_RATIOS = [0.3, 0.7, 0.22, 0.62];

function closeOutline(points, { width, height }) {
  const coordinates = points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates.join('L')}L${width} ${height}H0z`;
}

function sampleOutline(frame, getY) {
  const points = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const xRatio = index / SAMPLE_COUNT;
    return [xRatio * frame.width, getY(xRatio)];
  });
  return closeOutline(points, frame);
}

function getHillY({ top, scale }, layerIndex, xRatio) {
  return top + 9 * scale * Math.sin(xRatio * 5.5 + 3.6 + layerIndex * 2.3);
}

function buildWaterPath(frame, layerIndex) {
  const amplitude = layerIndex * 1.8 * frame.scale;
  return sampleOutline(
    frame,
    (xRatio) => frame.top + amplitude * Math.sin(xRatio * (17 - layerIndex * 3) + layerIndex * 2),
  );
}

function buildHillPath(frame, layerIndex) {
  return sampleOutline(frame, (xRatio) => getHillY(frame, layerIndex, xRatio));
}

function buildRidgePath(frame, layerIndex) {
  const segmentCount = 9 - layerIndex;
  const relief = (26 - layerIndex * 4) * frame.scale;
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const ridgeHeight = RIDGE_HEIGHTS[(index + layerIndex * 4) % RIDGE_HEIGHTS.length];
    return [(index / segmentCount) * frame.width, frame.top + (0.25 - ridgeHeight) * relief];
  });
  return closeOutline(points, frame);
}

// Drawn clockwise like the hill, so that the non-zero fill rule joins the two shapes.
function buildTreePath(x, baseY, treeHeight) {
  const unit = treeHeight / 10;
  const offsets = [
    [-3, 1],
    [-1.1, -3],
    [-2.2, -3],
    [-0.7, -6.2],
    [-1.4, -6.2],
    [0, -10],
    [1.4, -6.2],
    [0.7, -6.2],
    [2.2, -3],
    [1.1, -3],
    [3, 1],
  ];
  return `M${offsets.map(([dx, dy]) => `${(x + dx * unit).toFixed(1)} ${(baseY + dy * unit).toFixed(1)}`).join('L')}z`;
}

function buildTreeLinePath(frame, layerIndex) {
  const treePaths = TREE_HEIGHTS.map((relativeHeight, index) => {
    const edgeDistance = 0.02 + index * (0.04 + layerIndex * 0.004);
    const xRatio = layerIndex % 2 === 0 ? edgeDistance : 1 - edgeDistance;
    const treeHeight = relativeHeight * (16 + layerIndex * 4) * frame.scale;
    return buildTreePath(xRatio * frame.width, getHillY(frame, layerIndex, xRatio), treeHeight);
  });
  return buildHillPath(frame, layerIndex) + treePaths.join('');
}

function getDuneCrest({ width, top, scale }, layerIndex) {
  return {
    x: DUNE_CREST_X_RATIOS[layerIndex] * width,
    y: top - 14 * scale,
    baseY: top + 9 * scale,
  };
}

function buildDunePath(frame, layerIndex) {
  const { x, y, baseY } = getDuneCrest(frame, layerIndex);
  const { width, height } = frame;
  return `M0 ${baseY}Q${x * 0.55} ${baseY - 4} ${x} ${y}Q${x + (width - x) * 0.4} ${baseY} ${width} ${baseY}V${height}H0z`;
}

/** Returns the shaded side of a dune, which curves down from its crest. */
export function buildDuneShadowPath(frame, layerIndex) {
  const { x, y, baseY } = getDuneCrest(frame, layerIndex);
  const { width, height, scale } = frame;
  return `M${x} ${y}Q${x + (width - x) * 0.4} ${baseY} ${width} ${baseY}V${height}H${x - 30 * scale}C${x + 70 * scale} ${baseY + 30 * scale} ${x - 22 * scale} ${baseY} ${x} ${y}z`;
}

export const LAYER_PATH_BUILDERS = {
  shore: buildWaterPath,
  dawn: buildRidgePath,
  forest: buildTreeLinePath,
  dunes: buildDunePath,
  night: buildHillPath,
};
