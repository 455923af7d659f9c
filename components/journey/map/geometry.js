export const MAP_HEIGHT = 352;
export const HORIZON_Y = 62;

const SEGMENT_POINT_COUNT = 32;
const MIN_MARKER_NODE_DISTANCE = 27;
const VERTICAL_FORESHORTENING = 0.7;

// The first waypoint is the start, and the others are the day milestones. `tangent` is the offset
// `[xRatio, y]` of the curve's next control point. `labelSide` is the side of the following segment
// on which the marker's label covers no node.
const WAYPOINTS = [
  { dayCount: 0, xRatio: 0.11, y: 322, tangent: [0.08, 0], labelSide: 'above' },
  { dayCount: 1, xRatio: 0.35, y: 314, tangent: [0.08, -5], labelSide: 'above' },
  { dayCount: 3, xRatio: 0.6, y: 299, tangent: [0.13, -6], labelSide: 'below' },
  { dayCount: 7, xRatio: 0.86, y: 256, tangent: [0, -27], labelSide: 'above' },
  { dayCount: 14, xRatio: 0.51, y: 224, tangent: [-0.18, -2], labelSide: 'below' },
  { dayCount: 30, xRatio: 0.16, y: 190, tangent: [0, -26], labelSide: 'above' },
  { dayCount: 90, xRatio: 0.47, y: 160, tangent: [0.17, -2], labelSide: 'below' },
  { dayCount: 180, xRatio: 0.78, y: 130, tangent: [0, -23], labelSide: 'above' },
  { dayCount: 365, xRatio: 0.52, y: 92, tangent: [-0.08, -14], labelSide: 'above' },
];

/** Returns the apparent size of an object at `y`, from 0.2 at the horizon to 1 at the bottom. */
export function getDepthScale(y) {
  return 0.2 + (0.8 * (y - HORIZON_Y)) / (MAP_HEIGHT - HORIZON_Y);
}

function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function scaleWaypoint({ xRatio, tangent: [tangentXRatio, tangentY], ...waypoint }, width) {
  return { ...waypoint, x: xRatio * width, tangent: { x: tangentXRatio * width, y: tangentY } };
}

/** Samples the cubic Bézier curve from `nodes[index]` up to, but not including, the next node. */
function sampleSegment(nodes, index) {
  const [start, end] = [nodes[index], nodes[index + 1]];

  function interpolateAxis(axis, ratio) {
    const startControl = start[axis] + start.tangent[axis];
    const endControl = end[axis] - end.tangent[axis];
    const inverse = 1 - ratio;
    return (
      inverse ** 3 * start[axis] +
      3 * inverse ** 2 * ratio * startControl +
      3 * inverse * ratio ** 2 * endControl +
      ratio ** 3 * end[axis]
    );
  }

  return Array.from({ length: SEGMENT_POINT_COUNT }, (_, pointIndex) => ({
    x: interpolateAxis('x', pointIndex / SEGMENT_POINT_COUNT),
    y: interpolateAxis('y', pointIndex / SEGMENT_POINT_COUNT),
  }));
}

function findMarkerIndex({ nodes, nodeIndex, dayCount }) {
  const [start, end] = [nodes[nodeIndex], nodes[nodeIndex + 1]];
  const startIndex = nodeIndex * SEGMENT_POINT_COUNT;
  if (!end || dayCount === start.dayCount) return startIndex;

  // Between two milestones the marker moves over the points at which neither node covers it.
  const isClear = (point) =>
    Math.min(getDistance(point, start), getDistance(point, end)) >= MIN_MARKER_NODE_DISTANCE;
  const points = sampleSegment(nodes, nodeIndex);
  const [firstIndex, lastIndex] = [points.findIndex(isClear), points.findLastIndex(isClear)];
  const ratio = (dayCount - start.dayCount) / (end.dayCount - start.dayCount);
  return startIndex + Math.round(firstIndex + (lastIndex - firstIndex) * ratio);
}

/**
 * Lays out the map at `width`. Returns the milestone `nodes`, the `points` of the whole path, and
 * the `marker` for `dayCount`, whose `pointIndex` is its index in `points`.
 */
export function calculateMapLayout({ width, dayCount }) {
  const nodes = WAYPOINTS.map((waypoint) => scaleWaypoint(waypoint, width));
  const segments = nodes.slice(0, -1).map((_, index) => sampleSegment(nodes, index));
  const points = [...segments.flat(), nodes.at(-1)];
  const nodeIndex = nodes.findLastIndex((node) => node.dayCount <= dayCount);
  const pointIndex = findMarkerIndex({ nodes, nodeIndex, dayCount });

  return {
    nodes: nodes.slice(1),
    points,
    marker: {
      x: points[pointIndex].x,
      y: points[pointIndex].y,
      pointIndex,
      labelSide: nodes[nodeIndex].labelSide,
      isOnNode: pointIndex > 0 && pointIndex % SEGMENT_POINT_COUNT === 0,
    },
  };
}

/** Returns SVG path data for a line through `points`. */
export function buildLinePath(points) {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns SVG path data for a band along `points` that narrows from `maxWidth` with distance. */
export function buildBandPath(points, maxWidth) {
  function listEdgePoints(direction) {
    return points.map((point, index) => {
      const [previous, next] = [points[index - 1] ?? point, points[index + 1] ?? point];
      const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
      const offset = (direction * maxWidth * getDepthScale(point.y)) / 2;
      return {
        x: point.x - Math.sin(angle) * offset,
        y: point.y + Math.cos(angle) * offset * VERTICAL_FORESHORTENING,
      };
    });
  }
  return `${buildLinePath([...listEdgePoints(1), ...listEdgePoints(-1).reverse()])}z`;
}
