export function createFakePdf(_files) {
  return {};
}
