import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { Sport } from '@/api/generated';
import type { Fix } from '@/utils/trackPoint';

import type { MapViewProps } from './mapView';

export type Unsubscribe = () => void;

/** `denied` means that only the phone's settings can grant it now. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface Clock {
  /** Unix time in milliseconds. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`; the result cancels the call. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'approximate' | 'foreground' | 'always';
  areServicesEnabled: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<LocationAccess>;
  requestBackgroundPermission(): Promise<LocationAccess>;
  /** Foreground fixes for display. Needs permission; recording uses the task instead. */
  watchFixes(listener: (fix: Fix) => void): Unsubscribe;
  /** The system's cached fix of any age, or null without one or without permission. */
  getLastKnownFix(): Promise<Fix | null>;
  /** Called once by the entry point. Batches can overlap, repeat fixes and be out of order. */
  defineTask(handler: (fixes: Fix[]) => Promise<void>): void;
  /** Idempotent. Must be called in the foreground. */
  startTask(sport: Sport): Promise<void>;
  /** Idempotent. */
  stopTask(): Promise<void>;
}

export interface CompassReading {
  /** Clockwise from true north, in [0, 360). */
  headingDeg: number;
  needsCalibration: boolean;
}

export interface CompassService {
  isAvailable(): Promise<boolean>;
  watchHeading(listener: (reading: CompassReading) => void): Unsubscribe;
}

export interface BatteryService {
  /** Whole percent, or null when unknown. */
  getLevelPct(): Promise<number | null>;
}

export interface NetworkService {
  /** Reports the current state, then each change. Unknown reachability counts as online. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isForeground(): boolean;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface CameraController {
  /** Writes a JPEG, with `fix` in its EXIF, to the evictable cache and returns its URI. */
  capturePhoto(fix: Fix | null): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraController>;
  facing: 'back' | 'front';
  onReady(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService extends PermissionService {
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoLibraryService extends PermissionService {
  savePhoto(uri: string): Promise<void>;
}

/** Durable files are addressed by name, because their directory moves between app updates. */
export interface FileService {
  /** Moves a cache file into durable storage and returns its size in bytes. */
  importFile(sourceUri: string, fileName: string): Promise<number>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** The buffer holds exactly the bytes read: fewer than `byteCount` at the end of the file. */
  readBytes(fileName: string, offset: number, byteCount: number): Promise<ArrayBuffer>;
  getUri(fileName: string): Promise<string>;
  hasFile(fileName: string): Promise<boolean>;
  /** Succeeds when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  /** Writes a file for sharing to the evictable cache and returns its URI. */
  writeTemporaryFile(fileName: string, content: string | Uint8Array): Promise<string>;
}

export type SqlValue = string | number | Uint8Array | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NotificationService extends PermissionService {
  showNotification(notification: { title: string; body: string }): Promise<void>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  canComposeMail(): Promise<boolean>;
  composeMail(mail: { subject: string; body: string; attachmentUris: string[] }): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Renders a mounted view to a PNG in the cache and returns its URI. */
  captureView(view: RefObject<View | null>): Promise<string>;
}

export interface SystemService {
  /** Rejects when the phone has no dialler. */
  openDialler(phoneNumber: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The switch for the whole phone. iOS has no link to it and opens the app's settings. */
  openLocationSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  playHaptic(kind: 'impact' | 'success' | 'warning'): void;
  createUuid(): string;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Everything that the app takes from the phone. Each entry point supplies one implementation. */
export interface DeviceServices {
  apiUrl: string;
  clock: Clock;
  location: LocationService;
  compass: CompassService;
  battery: BatteryService;
  network: NetworkService;
  lifecycle: LifecycleService;
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  files: FileService;
  openDatabase(): Promise<SqlConnection>;
  /** Reads can reject while an iPhone is locked. */
  secureStorage: KeyValueStorage;
  preferenceStorage: KeyValueStorage;
  notifications: NotificationService;
  sharing: SharingService;
  system: SystemService;
  crashReporter: CrashReporter;
  MapView: ComponentType<MapViewProps>;
}
