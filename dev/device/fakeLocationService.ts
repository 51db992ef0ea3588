import type { LocationAccess, LocationService } from '@/device/deviceServices';
import type { Fix } from '@/utils/trackPoint';

export class FakeLocationService implements LocationService {
  access: LocationAccess = { permission: 'always', areServicesEnabled: true };
  /** What the user answers to each system prompt. */
  foregroundAnswer: LocationAccess['permission'] = 'foreground';
  backgroundAnswer: LocationAccess['permission'] = 'always';
  lastKnownFix: Fix | null = null;
  isTaskRunning = false;
  private readonly watchers = new Set<(fix: Fix) => void>();
  private taskHandler: ((fixes: Fix[]) => Promise<void>) | null = null;

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestForegroundPermission(): Promise<LocationAccess> {
    if (this.access.permission === 'undetermined') {
      this.access = { ...this.access, permission: this.foregroundAnswer };
    }
    return this.access;
  }

  async requestBackgroundPermission(): Promise<LocationAccess> {
    if (this.access.permission === 'foreground') {
      this.access = { ...this.access, permission: this.backgroundAnswer };
    }
    return this.access;
  }

  watchFixes(listener: (fix: Fix) => void): () => void {
    this.watchers.add(listener);
    return () => this.watchers.delete(listener);
  }

  async getLastKnownFix(): Promise<Fix | null> {
    return this.isPermitted() ? this.lastKnownFix : null;
  }

  defineTask(handler: (fixes: Fix[]) => Promise<void>): void {
    this.taskHandler = handler;
  }

  async startTask(): Promise<void> {
    if (!this.isPermitted()) throw new Error('startTask needs location permission');
    this.isTaskRunning = true;
  }

  async stopTask(): Promise<void> {
    this.isTaskRunning = false;
  }

  /** Delivers one batch to the watchers and the task, and resolves when the task is done. */
  async emitFixes(fixes: Fix[]): Promise<void> {
    const newestFix = fixes.at(-1);
    if (!newestFix || !this.isPermitted() || !this.access.areServicesEnabled) return;
    this.lastKnownFix = newestFix;
    this.watchers.forEach((listener) => listener(newestFix));
    if (this.isTaskRunning) await this.taskHandler?.(fixes);
  }

  private isPermitted(): boolean {
    return this.access.permission !== 'undetermined' && this.access.permission !== 'denied';
  }
}
