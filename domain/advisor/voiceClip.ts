export const MAX_CLIP_SEC = 60;

/** Before base64 encoding. iOS records at 192 kbit/s, about 1.5 MB in `MAX_CLIP_SEC`. */
export const MAX_CLIP_BYTES = 2 * 1024 * 1024;
