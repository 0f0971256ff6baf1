import { latitudeSchema, longitudeSchema } from '@thenabouts/domain';
import { createMMKV } from 'react-native-mmkv';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/models/device';
import { createStoredValue } from '@/services/storage/storedValue';

import { previewConfig } from '../previewConfig';

const DEFAULT_ACCURACY_M = 5;

const permissionSchema = z.enum(['granted', 'denied', 'undetermined']).default('granted');
const angleSchema = z.number().default(0);

const settingsSchema = z.strictObject({
  position: z.object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number().nonnegative().default(DEFAULT_ACCURACY_M),
  }),
  /** The pose that the rear camera is turning to, or has reached. */
  attitude: z
    .object({ azimuthDeg: angleSchema, pitchDeg: angleSchema, rollDeg: angleSchema })
    .prefault({}),
  permissions: z
    .strictObject({
      location: permissionSchema,
      camera: permissionSchema,
      microphone: permissionSchema,
      mediaLibrary: permissionSchema,
    })
    .prefault({}),
  isOnline: z.boolean().default(true),
  isLocationAvailable: z.boolean().default(true),
  isCameraAvailable: z.boolean().default(true),
  sensorSet: z.enum(['full', 'compassOnly', 'none']).default('full'),
  hasHandShake: z.boolean().default(false),
  hasMagneticDisturbance: z.boolean().default(false),
  platform: z.enum(['ios', 'android']).default('ios'),
  isMapApplicationInstalled: z.boolean().default(true),
  isScreenReaderEnabled: z.boolean().default(false),
  fontScale: z.number().positive().default(1),
});

export type SimulatorSettings = z.infer<typeof settingsSchema>;
export type PermissionName = keyof SimulatorSettings['permissions'];

const { townCenter, initialSettings } = previewConfig;

// The key holds the town's centre, so that a position from another seed is never restored.
const storedSettings = createStoredValue(
  createMMKV({ id: 'simulator' }),
  `settings@${townCenter.lat},${townCenter.lng}`,
  settingsSchema,
);
const restoredSettings = storedSettings.readValue();

export const isFirstLaunch = restoredSettings === null;
export const defaultSettings = settingsSchema.parse({ position: townCenter });

/** The state of the simulated phone and its surroundings. It survives a reload. */
export const settingsStore = createStore<SimulatorSettings>(
  () => restoredSettings ?? settingsSchema.parse({ position: townCenter, ...initialSettings }),
);
storedSettings.writeValue(settingsStore.getState());
settingsStore.subscribe(storedSettings.writeValue);

/** Throws an error that names the setting if a value of `changes` is invalid. */
export function updateSettings(changes: Partial<SimulatorSettings>): void {
  const { error } = settingsSchema.safeParse({ ...settingsStore.getState(), ...changes });
  if (error) throw new Error(`Invalid simulator settings:\n${z.prettifyError(error)}`);
  settingsStore.setState(changes);
}

/** Reports the current value of the setting `name`, then each change. */
export function watchSetting<Name extends keyof SimulatorSettings>(
  name: Name,
  listener: (value: SimulatorSettings[Name]) => void,
): Unsubscribe {
  listener(settingsStore.getState()[name]);
  return settingsStore.subscribe((settings, previous) => {
    if (settings[name] !== previous[name]) listener(settings[name]);
  });
}
