export function MicrophoneButton() {
  return null;
}
