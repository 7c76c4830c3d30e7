export const hasMouse = matchMedia("(pointer: fine)").matches;
