export function createFakeDatePicker() {
  return {};
}
