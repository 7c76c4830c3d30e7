/** Whether the main pointer is a mouse, which can hover and hit small targets. */
export const hasMouse: boolean = false;
