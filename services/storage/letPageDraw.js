/** On a phone, every call to storage already leaves the screen free to draw. See the web twin. */
export function letPageDraw() {}
