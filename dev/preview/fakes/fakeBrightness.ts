import type { BrightnessAdapter } from '@bellpack/client/src/adapters/brightness';

interface FakeBrightness extends BrightnessAdapter {
  isRaised: boolean;
}

export function createFakeBrightness(): FakeBrightness {
  const brightness: FakeBrightness = {
    isRaised: false,
    async raiseBrightness() {
      brightness.isRaised = true;
    },
    async restoreBrightness() {
      brightness.isRaised = false;
    },
  };
  return brightness;
}
