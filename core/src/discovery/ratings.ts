/** In stars. A book in a member's five is loved, whatever its rating. */
export const MIN_LOVED_RATING = 4.5;
export const MIN_LIKED_RATING = 3.5;
export const MAX_DISLIKED_RATING = 2.5;
