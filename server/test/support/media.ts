import sharp from "sharp";

export function createPhoto() {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: "teal" } })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 27/1 0/1" } })
    .jpeg()
    .toBuffer();
}

export function uploadFile(user, content, fileName) {
  return user.client.post("/media").attach("file", content, fileName);
}

export async function uploadPhoto(user) {
  const { body } = await uploadFile(user, await createPhoto(), "photo.jpg").expect(200);
  return body;
}
