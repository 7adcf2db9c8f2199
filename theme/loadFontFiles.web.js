/** The browser's own call. expo-font's would add its asset and polling libraries to the launch. */
export function loadFontFiles(urlsByFamily) {
  const faces = Object.entries(urlsByFamily).map(
    ([family, url]) => new FontFace(family, `url("${url}")`),
  );
  faces.forEach((face) => document.fonts.add(face));
  return Promise.all(faces.map((face) => face.load()));
}
