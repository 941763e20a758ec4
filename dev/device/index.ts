import { createFakeBilling } from '@/dev/FakeBilling';
import { createDeviceServices } from '@/services/device';
import { startApp } from '@/start-app';

startApp({ ...createDeviceServices(), billing: createFakeBilling() });
