import type { Head, PoseFrame, Size } from '../types';

/** The skeleton opens with the nose, the eyes and the ear bases. */
export const HEAD_POINT_COUNT = 5;

/** Ears and jaw reach about this far past the outermost head point. */
const HEAD_MARGIN = 1.35;
/** Seen from behind the head points bunch up, so the body's size sets a floor. */
const MIN_RADIUS_OF_BODY = 0.13;

export function headOf(pose: PoseFrame, picture: Size): Head {
  const points = pose.keypoints.slice(0, HEAD_POINT_COUNT);
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  const reach = Math.max(
    ...points.map((point) =>
      Math.hypot((point.x - x) * picture.width, (point.y - y) * picture.height),
    ),
  );
  const body = Math.max(pose.bbox.w * picture.width, pose.bbox.h * picture.height);
  const radius = Math.max(reach * HEAD_MARGIN, body * MIN_RADIUS_OF_BODY);
  return { x, y, radiusX: radius / picture.width, radiusY: radius / picture.height };
}
