import { createDevice, type Device } from '~/db/device';

import { platformPorts } from './ports';

let device: Device | undefined;

/** The screens and the background task share one device, so that they share one queue. */
export function getDevice(): Device {
  device ??= createDevice(platformPorts());
  return device;
}
