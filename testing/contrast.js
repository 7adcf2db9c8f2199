/** Red, green, blue and opacity, each from 0 to 1, of '#RRGGBB' or '#RRGGBBAA'. */
const channelsOf = (colour) =>
  colour
    .padEnd(9, 'F')
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255);

function luminance(layers) {
  const [red, green, blue] = layers
    .map(channelsOf)
    .reduceRight((below, layer) => below.map((value, at) => value + (layer[at] - value) * layer[3]))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of a colour against the `grounds` behind it, nearest first. */
export function contrast(colour, ...grounds) {
  const both = [[colour, ...grounds], grounds].map((layers) => luminance(layers) + 0.05);
  return Math.max(...both) / Math.min(...both);
}
