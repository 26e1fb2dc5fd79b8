export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;
export const FULL_TURN_DEGREES = 360;
export const HALF_TURN_DEGREES = 180;
export const ARC_SECONDS_PER_DEGREE = 3600;
export const METERS_PER_KILOMETER = 1000;
export const MILLISECONDS_PER_DAY = 86_400_000;
