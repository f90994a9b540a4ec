/** Caps and centres content on a tablet. */
export const CONTENT_CLASS_NAME = 'w-full max-w-content self-center';
