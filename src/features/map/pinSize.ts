/** The width of a pin in dp, including its shadow. */
export const PIN_SIZE = 44;

/** Pixels per dp in the pin images. */
export const PIN_IMAGE_SCALE = 3;
