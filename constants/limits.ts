/** Longest project or piece name, in Unicode code points. */
export const MAX_NAME_LENGTH = 60;

export const MIN_OUTLINE_POINT_COUNT = 3;
export const MIN_LINE_POINT_COUNT = 2;

/** Greatest distance between the outline and a mark that lies outside it. */
export const MAX_MARK_DISTANCE_MM = 20;

/** Longest side of a stored image, and of any image that the vision code decodes. */
export const MAX_IMAGE_SIDE_PX = 4032;

export const FREE_EXPORT_COUNT = 3;
