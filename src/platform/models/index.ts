import type { DeviceModels } from '../../ports/ModelRunner';
import { downloadableModel } from './downloadableModel';
import { systemModel } from './systemModel';

export function createDeviceModels(): DeviceModels {
  return { system: systemModel, downloadable: downloadableModel };
}
