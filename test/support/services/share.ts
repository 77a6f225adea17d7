export function createFakeShare(_files) {
  return {};
}
